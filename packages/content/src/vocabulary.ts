export const phases = [1, 2, 3, 4] as const;
export type Phase = (typeof phases)[number];

export const meals = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type Meal = (typeof meals)[number];

/** In the order of a walk through a supermarket. */
export const aisles = [
  'produce',
  'meat',
  'fish',
  'chilled',
  'grains',
  'nuts',
  'canned',
  'oils',
  'spices',
  'baking',
  'drinks',
  'other',
] as const;
export type Aisle = (typeof aisles)[number];

export const allergens = [
  'egg',
  'fish',
  'crustacean',
  'mollusc',
  'milk',
  'treeNut',
  'coconut',
  'sesame',
  'soy',
  'celery',
  'mustard',
  'buckwheat',
] as const;
export type Allergen = (typeof allergens)[number];

export const animalSources = ['meat', 'seafood', 'egg', 'dairy'] as const;
export type AnimalSource = (typeof animalSources)[number];

/** Derived from the catalog and the total time, so they can't be wrong. */
export const derivedTags = [
  'vegetarian',
  'vegan',
  'dairyFree',
  'quick',
] as const;
export type DerivedTag = (typeof derivedTags)[number];

export const writtenTags = [
  'soup',
  'stew',
  'salad',
  'baked',
  'onePan',
  'noCook',
  'makeAhead',
  'spicy',
  'drink',
] as const;
export type WrittenTag = (typeof writtenTags)[number];

export type Tag = DerivedTag | WrittenTag;

export const tints = ['sage', 'sand', 'clay', 'sky'] as const;
export type Tint = (typeof tints)[number];
