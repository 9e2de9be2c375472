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
): Promise<TextLine> {
  const line = straighten(picture, strip);
  let glyphs = await recognize(models, line);

  // Narrow print turns "2g" into "29" and "600" into "60", and reads better when it is widened.
  if (isUnsureNumber(glyphs)) {
    const widened = await recognize(models, line, 1.5);
    if (
      widened.length >= glyphs.length &&
      leastConfidence(widened) > leastConfidence(glyphs)
    )
      glyphs = widened;
  }
  return {
    ...strip,
    glyphs: glyphs.map((glyph) => ({ ...glyph, x: strip.left + glyph.x })),
  };
}

function isUnsureNumber(glyphs: Glyph[]): boolean {
  return (
    glyphs.length < 20 &&
    glyphs.some(({ character }) => /\d/.test(character)) &&
    leastConfidence(glyphs) < 0.8
  );
}

function leastConfidence(glyphs: Glyph[]): number {
  return Math.min(
    ...glyphs
      .filter(({ character }) => /\w/.test(character))
      .map(({ confidence }) => confidence),
  );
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
