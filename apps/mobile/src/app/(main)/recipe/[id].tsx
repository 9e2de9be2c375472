export { RecipeScreen as default } from '@/components/recipe/recipe-screen';
