import de from './de/ingredients.json';
import en from './en/ingredients.json';
import es from './es/ingredients.json';
import fr from './fr/ingredients.json';
import it from './it/ingredients.json';
import ja from './ja/ingredients.json';
import nl from './nl/ingredients.json';
import pl from './pl/ingredients.json';
import pt from './pt/ingredients.json';
import sv from './sv/ingredients.json';
import th from './th/ingredients.json';
import tr from './tr/ingredients.json';
import vi from './vi/ingredients.json';

export const ingredientTexts = {
  en,
  es,
  pt,
  de,
  fr,
  it,
  ja,
  pl,
  nl,
  sv,
  tr,
  th,
  vi,
};
