export { IngredientRecipesScreen as default } from '@/components/pantry/ingredient-recipes-screen';
