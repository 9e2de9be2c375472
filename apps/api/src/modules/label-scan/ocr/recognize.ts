import type { Glyph, Strip, TextLine } from '../text-line';
import { runModel, type Models } from './models';
import { resize, straighten, type Picture } from './picture';

const inputHeight = 48;
/** The model learned mostly from Chinese, which has no spaces, so a faint hint of one is enough. */
const minSpaceChance = 0.025;

/** The recognizer also knows thousands of Chinese characters, which it would see in smudges. */
const labelCharacter =
  /^[\x20-\x7e\p{Script=Latin}αβμ·•†‡®™（）【】，：；％]?$/u;

export async function recognizeLine(
  models: Models,
  picture: Picture,
  strip: Strip,
  stretch = 1,
): Promise<TextLine> {
  const glyphs = await recognize(models, straighten(picture, strip), stretch);
  return {
    ...strip,
    glyphs: glyphs.map((glyph) => ({ ...glyph, x: strip.left + glyph.x })),
  };
}

/** Reads a picture of one line. `stretch` widens it first. */
export async function recognize(
  models: Models,
  line: Picture,
  stretch = 1,
): Promise<Glyph[]> {
  const width = Math.max(
    inputHeight / 2,
    Math.round((line.width / line.height) * inputHeight * stretch),
  );
  const chances = await runModel(
    models.recognizer,
    await resize(line, width, inputHeight),
  );
  return decodeGlyphs(chances, models.characters, line.width);
}

/** The model guesses a character for each narrow slice of the line; a run of one guess is one glyph. */
function decodeGlyphs(
  chances: Float32Array,
  characters: string[],
  width: number,
): Glyph[] {
  const choices = characters.flatMap((character, index) =>
    labelCharacter.test(character) ? [index] : [],
  );
  const space = characters.lastIndexOf(' ');
  const slices = chances.length / characters.length;
  const glyphs: Glyph[] = [];
  let previous = 0;

  for (let slice = 0; slice < slices; slice++) {
    const chanceOf = (index: number): number =>
      chances[slice * characters.length + index] ?? 0;
    const likeliest = choices.reduce((a, b) =>
      chanceOf(b) > chanceOf(a) ? b : a,
    );
    const guess =
      likeliest === 0 && chanceOf(space) > minSpaceChance ? space : likeliest;
    const [character, confidence, last] = [
      characters[guess],
      chanceOf(guess),
      glyphs.at(-1),
    ];

    if (character && last && guess === previous)
      last.confidence = Math.max(last.confidence, confidence);
    else if (character)
      glyphs.push({
        character,
        x: ((slice + 0.5) / slices) * width,
        confidence,
      });
    previous = guess;
  }
  return glyphs;
}
