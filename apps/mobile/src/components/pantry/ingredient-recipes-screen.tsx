import { findIngredient } from '@lovage/content';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useLanguage } from '@/i18n/use-language';
import { shelfName } from '@/lib/pantry/grocery';
import { RecipeBrowser } from '../recipes/recipe-browser';
import { GoneScreen } from '../ui/gone-screen';
import { Screen } from '../ui/screen';

export function IngredientRecipesScreen(): ReactNode {
  const language = useLanguage();
  const { canonicalKey } = useLocalSearchParams<{ canonicalKey: string }>();
  const ingredient = findIngredient(canonicalKey);
  if (!ingredient) return <GoneScreen />;

  return (
    <Screen title={shelfName(ingredient, language)}>
      <RecipeBrowser key={canonicalKey} canonicalKey={canonicalKey} />
    </Screen>
  );
}
