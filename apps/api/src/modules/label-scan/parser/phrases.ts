import { withoutAccents } from './spelling';

function anyWord(...phrases: string[]): RegExp {
  return new RegExp(
    `\\b(?:${phrases.join('|').replaceAll(' ', ' ?')})\\b`,
    'i',
  );
}

const panelWording = anyWord(
  'servings?|serve|facts|amounts?(?: per)?|(?:daily|typical) values?|dv|nrv|rdi|rda|ri|reference|established|information|quantity',
  'calories?|calorias|energy value|net(?: wt| weight)?|contents|each|per|batch|lot|exp',
  'portion|pro(?!-)|tagesdosis|tagesportion|nahrwerte?|inhalt|fullmenge|nettogewicht',
  'par|pour|valeurs?|vnr|poids|porcion|por|dosis|valor|valori|vrn|nett?o|porzione|dose|dagdosering',
  'contenu|contenido|contenuto|conteudo|inhoud',
);

const servingWording = anyWord(
  'size|scoops?|(?:tea|table)spoon\\w*|tsp|tbsp|cups?|packets?|sachets?|droppers?|drops|oz|messloffel|tropfen|gouttes|gotas',
  '(?:\\d+|one|two|three) (?:[a-z]+\\s)?(?:[ck]aps\\w*|tablet\\w*|caplets?|softgels?|gumm(?:y|ies)|gelules?|comprim\\w+|compress[ae]|perlas?|viale?s?|ampo?ull?e[ns]?|sticks?|bars?)',
);

const prose = anyWord(
  'take|daily|day|adults?|children|your?|for|the|this|these|is|are|not|no(?!\\W*\\d)|may|should|if|use|keep|store|consult|about|none',
  'add|dissolve|stir|supports|helps?|maintains?|directions?|warnings?|caution|suggested|manufactured|distributed|made|www|com',
  'taglich|nicht|einnehmen|ist|sind|jour|prendre|pas|est|tomar|dia|giorno|non(?!-)|niet',
);

export const energyRow =
  /^\W*(?:calori[ea]s?|energ(?:y|i[ea]?)|brennwert)\W*(?:\d.*|\/.*)?$/i;

const namedBlend =
  /^(?:\p{Lu}\S* ){1,5}(?:Blend|Complex|Matrix|BLEND|COMPLEX|MATRIX)\W*$/u;

/** Whether words are a heading, a footnote or a sentence, and so name no nutrient. */
export function isBoilerplate(words: string): boolean {
  // A blend may be called anything: "Daily Greens Blend".
  if (namedBlend.test(words)) return false;
  return [panelWording, servingWording, prose, energyRow].some((wording) =>
    wording.test(withoutAccents(words)),
  );
}

/** Starts a paragraph that is no longer part of an ingredient list. */
export const afterIngredients = anyWord(
  'contains(?! ?(?:<|less|\\d))|allergens?|allergy|gluten free|free (?:of|from)|directions?|warnings?|caution|suggested',
  'manufactured|distributed|made (?:in|for|by)|keep|store|take|not|www|hinweise?|verzehrempfehlung|conseils?|modo de',
);

export const ingredientsHeading =
  /(?:[il1]ngr[eé]d[il1]ent(?:s|es|i|en)?|zutaten|ingredienser|sk[lt]adniki|icindekiler|excipients?) ?(?:\([^)]*\))?[:;]|^(?:other |inactive )?ingredients$/i;

export const blendName =
  /blend|complex|matrix|formula\b|cultures|strains|mischung|komplex|m[eé]lange|mezcla|miscela|mistura/i;

/** Introduces a row that is part of the one above: "of which sugars", "equiv. to vitamin D3". */
export const partOfRowAbove =
  /^\W*(?:of which|equiv(?:alent|\.)?(?: ?to\b)?|provid(?:ing|es)|containing|yielding|supplying|[il]nclud(?:es|ing)|incl\.|(?:standardi[sz]ed|stand\.|std\.?) ?(?:to contain|to|for)|davon|dont|de (?:las|los) cuales|di cui|dos quais|waarvan|varav|w tym)(?!\p{L})\W*/iu;

/** Opens a run of nutrients: "Each capsule contains", "Pro Kapsel:", "Calories 10,". */
export const leadIn =
  /^.*\b(?:(?:contains?|provides?|[il]ncludes|enthalt(?:en)?|contient|contienen?|contem|bevat)\b:?|(?:per|pro|par|por) \w+ ?:|active ingredients? ?:|calories \d+,)/i;

/** Words that finish a name but are not one. */
export const nameEnding =
  /^(?:(?:acid|bark|berry|blend|complex|conc|concentrate|derived|dried|dry|ext|extract|flower|fresh|fruit|hcl|herb|hydrochloride|leaf|min|oil|peel|plant|powder|rhizome|root|seed|stem|whole|and|from|\d+:1|\d+%)\W*)+$/i;
