/** Words that labels print most. Any other word stays as it was read. */
const knownWords = `
  Vitamin Vit Thiamin Thiamine Riboflavin Niacin Niacinamide Pantothenic Biotin Folate Folic Choline
  Calcium Iron Phosphorus Iodine Magnesium Zinc Selenium Copper Manganese Chromium Molybdenum
  Chloride Sodium Potassium Silicon Vanadium Inositol Inulin Isoleucine Lutein Caffeine Protein
  Cholesterol Dietary Soluble Ascorbic Cholecalciferol Lactobacillus Bifidobacterium Acidophilus
  Cellulose Microcrystalline Dioxide Gelatin Vegetable Artificial Proprietary Ingredients
`
  .trim()
  .split(/\s+/);

/** What is left of a word once everything that text reading mixes up or drops is made the same. */
function outlineOf(word: string): string {
  return word
    .toLowerCase()
    .replace(/[il]/g, '')
    .replaceAll('rn', 'm')
    .replaceAll('q', 'g')
    .replace(/(.)\1/g, '$1');
}

const wordsByOutline = new Map(
  knownWords.map((word) => [outlineOf(word), word]),
);

/** Text reading keeps some accents and drops most, so word lists are spelled without them. */
export function withoutAccents(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '');
}

/** Mends misreadings such as "lodine", "Potasslum", "VitaminBi2" and the strain "HNoo1". */
export function mendSpelling(text: string): string {
  return text
    .replace(
      /(?<=^|\s)(Vitamin[ae]?|Vi?t\.?|[A-Z]\.)(?=[A-K](?![a-z]{2})|(?<=\.)[a-z]{4})/g,
      '$1 ',
    )
    .replace(/\p{L}{2,}/gu, mendWord)
    .replace(/(?<=\bvit\S* )B[il](?=2?\b)/gi, 'B1')
    .replace(/(?<=\bvit\S* )Be\b/gi, 'B6')
    .replace(/(?<=[A-Z]{2}-?\d*)[oO]+(?=\d)/g, (zeros) =>
      '0'.repeat(zeros.length),
    );
}

function mendWord(word: string): string {
  const known = wordsByOutline.get(outlineOf(word));
  if (!known || known.toLowerCase() === word.toLowerCase()) return word;
  return /\p{Lu}{2}/u.test(word) ? known.toUpperCase() : known;
}
