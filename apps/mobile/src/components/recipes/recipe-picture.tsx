import type { Recipe } from '@lovage/content';
import { memo, type ReactNode } from 'react';
import { SvgXml } from 'react-native-svg';
import { usePalette } from '@/theme/use-palette';
import { Tile } from '../ui/tile';

interface PictureProps {
  recipe: Recipe;
  size: number;
}

export const RecipeGlyph = memo(function RecipeGlyph({
  recipe,
  size,
}: PictureProps): ReactNode {
  return (
    <SvgXml
      aria-hidden
      xml={recipe.glyph}
      width={size}
      height={size}
      color={usePalette().ink}
    />
  );
});

export function RecipePicture({ recipe, size }: PictureProps): ReactNode {
  return (
    <Tile tint={recipe.tint} size={size}>
      <RecipeGlyph recipe={recipe} size={Math.round(size * 0.56)} />
    </Tile>
  );
}
