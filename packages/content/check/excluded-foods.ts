import { wholeWords } from './whole-words';

/** What Steady Plate leaves out of every phase, as words of an ingredient key. */
const excludedWords = wholeWords([
  'sugar|honey|syrup|agave|molasses',
  '(?<!lemon-|lime-)juice',
  'raisins?|dates?|prunes?|figs?|dried-(fruit|apricots?|cranberries)',
  'bananas?|grapes?|mango|pineapple|grapefruit',
  'sweetener|aspartame|sucralose|saccharin',
  'wheat|barley|rye|spelt|bulgur|couscous|semolina|pasta|bread|breadcrumbs',
  '^((plain|white|all-purpose)-)?flour',
  'oats?|oatmeal|soy-sauce|yeast',
  'wine|beer|sake|mirin|sherry|rum|brandy|vodka',
  'bacon|ham|salami|chorizo|prosciutto|pancetta',
  'peanuts?|cashews?|pistachios?',
  '(?<!coconut-|almond-)milk',
  'parmesan|cheddar|pecorino|gouda|gruyere|blue-cheese',
]);

export function isExcluded(key: string): boolean {
  return excludedWords.test(key);
}
