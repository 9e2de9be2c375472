import glyphFile from '../data/glyphs.json';
import pictureFile from '../data/pictures.json';
import type { Picture } from './file-formats';
import type { Recipe } from './types';

const glyphs: Record<string, string> = glyphFile;
const pictures = pictureFile as Record<string, Picture>;

export function pictureOf(recipeId: string): Pick<Recipe, 'glyph' | 'tint'> {
  const picture = pictures[recipeId];
  const glyph = picture && glyphs[picture.glyph];
  if (!glyph) throw new Error(`Recipe "${recipeId}" has no picture`);
  return { glyph, tint: picture.tint };
}
