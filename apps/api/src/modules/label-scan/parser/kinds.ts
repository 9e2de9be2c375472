import type { NutrientKind } from '@lovage/shared';
import { withoutBrackets } from './brackets';
import { withoutAccents } from './spelling';

/** Stems, so that each covers its word in most languages that use the Latin alphabet. */
const vitaminStems = [
  String.raw`[vw]itamin|\bvit\b|^[bdk]\d+$`,
  'retinol|retinyl|beta.?[ck]arot|th?iamin|ribofla[vw]in|niac[iy]n|ni[ck]otinamid|pantoth?en|p[yi]rido[xk]',
  'biot[iy]n|folat|folacin|folic|folique|folsaure|folsyra|foliumzuur|foliowy|[ck]obalamin|as[ck]orbi',
  String.raw`[ck]alciferol|to[ck]o(?:ph|f)erol|phytonadion|menaquinon|phylloquinon|^(?:ch|c|k)olin[ea]?$`,
];

/** Whole names, because a compound such as magnesium stearate is an ingredient. */
const mineralNames = [
  'calcium|calcio|kalcium|kalsiyum|wapn',
  'iron|eisen|fer|hierro|ferro|ijzer|jarn|zelazo|demir',
  'magnesium|magnesio|magnez|magnezyum',
  'zinc|zink|zinco|cinc|cynk|cinko',
  'iodine|iodide|[ij]od|iode|[iy]odo|iodio|jodium|iyot',
  'selen(?:ium|io|yum)?',
  'copper|kupfer|cuivre|cobre|rame|koper|koppar|miedz|bakir',
  'mangan(?:ese|eso|es)?|mangaan',
  'chrom(?:ium|e)?|cromo|chroom|krom',
  'mol[yi]bdee?n(?:um|e|o|io)?',
  'potassium|potass?io|kalium|potas|potasyum',
  'sodium|sodio|natrium|sod|sodyum',
  'phosphor(?:o?us|e)?|fosforo?',
  'chloride?|chlorure|cloruro|cloreto',
  'fluoride?|fluorur[eo]|fluor',
  'boron|bor[eo]?|silicon|sili[cz]ium|silicio|sulfur|sulphur|vanadium|nickel|tin|lithium|strontium',
];

const vitamin = new RegExp(vitaminStems.join('|'), 'i');
const mineral = new RegExp(
  `^(?:elemental |total )*(?:${mineralNames.join('|')})$`,
  'i',
);

export function kindOf(name: string): NutrientKind {
  const plain = withoutAccents(name);
  if (vitamin.test(plain)) return 'vitamin';
  return mineral.test(withoutBrackets(plain).trim()) ? 'mineral' : 'ingredient';
}
