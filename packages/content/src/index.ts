export { firstPhaseOf } from './dish';
export {
  findIngredient,
  getIngredient,
  ingredients,
  nutritionOf,
} from './ingredients';
export * from './languages';
export { findRecipe, recipes } from './recipes';
export type * from './types';
export * from './units';
export * from './vocabulary';
