export { RecipesScreen as default } from '@/components/recipes/recipes-screen';
