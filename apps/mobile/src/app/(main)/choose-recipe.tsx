export { ChooseRecipeScreen as default } from '@/components/planner/choose-recipe-screen';
