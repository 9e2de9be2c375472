import { addFavorite, readFavorites, removeFavorite } from '@/db/favorites';
import { useLiveQuery } from '../use-live-query';
import { useWrite } from '../use-write';

export function useFavorites(): Set<string> {
  return useLiveQuery(['favorites'], readFavorites);
}

export function useFavorite(recipeId: string): {
  isFavorite: boolean;
  toggle(): void;
} {
  const write = useWrite();
  const isFavorite = useFavorites().has(recipeId);

  return {
    isFavorite,
    toggle: () =>
      write((db) => (isFavorite ? removeFavorite : addFavorite)(db, recipeId)),
  };
}
