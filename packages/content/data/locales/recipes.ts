import de from './de/recipes.json';
import es from './es/recipes.json';
import fr from './fr/recipes.json';
import it from './it/recipes.json';
import ja from './ja/recipes.json';
import nl from './nl/recipes.json';
import pl from './pl/recipes.json';
import pt from './pt/recipes.json';
import sv from './sv/recipes.json';
import th from './th/recipes.json';
import tr from './tr/recipes.json';
import vi from './vi/recipes.json';

/** English is in the recipe files themselves. */
export const recipeTexts = { es, pt, de, fr, it, ja, pl, nl, sv, tr, th, vi };
