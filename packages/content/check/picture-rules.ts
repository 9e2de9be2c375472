import { faultsIn, type Fault } from './fault';
import { without } from './lists';
import { readData } from './read-data';
import { glyphsSchema, picturesSchema } from './schemas';

const remedy = 'run `npm run glyphs` in packages/content';

export function checkPictures(dataDir: string, recipeIds: string[]): Fault[] {
  const pictures = readData(dataDir, 'pictures.json', picturesSchema);
  const glyphs = readData(dataDir, 'glyphs.json', glyphsSchema);
  if (!pictures.value || !glyphs.value)
    return [...pictures.faults, ...glyphs.faults];

  const pictured = Object.keys(pictures.value);
  const named = Object.values(pictures.value).map((picture) => picture.glyph);
  const drawn = Object.keys(glyphs.value);
  return [
    ...faultsIn('pictures.json', [
      ...without(recipeIds, pictured).map((id) => `"${id}" has no picture`),
      ...without(pictured, recipeIds).map((id) => `"${id}" is no recipe`),
    ]),
    ...faultsIn('glyphs.json', [
      ...without(named, drawn).map((name) => `lacks "${name}"; ${remedy}`),
      ...without(drawn, named).map(
        (name) => `no recipe uses "${name}"; ${remedy}`,
      ),
    ]),
  ];
}
