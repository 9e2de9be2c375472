import Heart from 'lucide-react-native/icons/heart';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFavorite } from '@/hooks/recipes/use-favorites';
import { IconButton } from '../ui/icon-button';

export const FavoriteButton = memo(function FavoriteButton({
  recipeId,
}: {
  recipeId: string;
}): ReactNode {
  const { t } = useTranslation();
  const { isFavorite, toggle } = useFavorite(recipeId);

  return (
    <IconButton
      icon={Heart}
      isFilled={isFavorite}
      label={t(isFavorite ? 'recipe.removeFavorite' : 'recipe.addFavorite')}
      onPress={toggle}
    />
  );
});
