import type { Shot } from '../shot';

const frittata = 'chicken-spinach-frittata';

export const kitchenShots: Shot[] = [
  { name: 'recipes', path: '/recipes' },
  {
    name: 'recipes-by-pantry',
    path: '/recipes',
    prepare: (page, t) => page.getByLabel(t('recipes.usePantry')).click(),
  },
  {
    name: 'recipes-other-phases',
    path: '/recipes',
    prepare: (page, t) => page.getByLabel(t('recipes.search')).fill('tofu'),
  },
  {
    name: 'recipe',
    path: `/recipe/${frittata}`,
    prepare: (page, t) =>
      page.getByLabel(t('recipe.boost.more'), { exact: true }).click(),
  },
  { name: 'recipe-later-phase', path: '/recipe/oyakodon' },
  {
    name: 'recipe-steps',
    path: '/recipe/tom-kha-gai',
    prepare: (page, t) =>
      page
        .getByRole('heading', { name: t('recipe.allergens.title') })
        .evaluate((heading) => heading.scrollIntoView({ block: 'center' })),
  },
  {
    name: 'recipe-add-to-plan',
    path: `/recipe/${frittata}`,
    prepare: (page, t) => page.getByLabel(t('planner.addToPlan')).click(),
  },
  {
    name: 'cook',
    path: `/cook/${frittata}?step=2&proteinBoost_g=10`,
    prepare: (page, t) => page.getByLabel(t('cook.timer.start')).click(),
  },
  {
    name: 'cook-finish',
    path: `/cook/${frittata}?step=5`,
    prepare: (page, t) => page.getByLabel(t('cook.finish')).click(),
  },
  { name: 'planner', path: '/planner' },
  {
    name: 'planner-slot',
    path: '/planner',
    prepare: (page, t) =>
      page.getByLabel(t('common.meals.dinner')).first().click(),
  },
  { name: 'pantry', path: '/pantry' },
  {
    name: 'pantry-typing',
    path: '/pantry',
    prepare: (page, t) => page.getByLabel(t('pantry.quickAdd')).fill('chi'),
  },
  { name: 'pantry-item', path: '/pantry/new?name=oil' },
  { name: 'pantry-scan', path: '/pantry/scan' },
  { name: 'shopping', path: '/shopping' },
];
