import { localize, type Recipe } from '@lovage/content';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSettings } from '@/hooks/use-settings';
import { durationText } from '@/i18n/phrases';
import { laterPhaseText, matchText } from '@/i18n/kitchen-phrases';
import { useFormats } from '@/i18n/use-language';
import type { PantryMatch } from '@/lib/pantry/match';
import { ProgressRail } from '../ui/progress-rail';
import { rowClasses } from '../ui/row';
import { Text } from '../ui/text';
import { RecipePicture } from './recipe-picture';

interface RecipeRowProps {
  recipe: Recipe;
  match: PantryMatch | undefined;
  href: string;
}

export const RecipeRow = memo(function RecipeRow({
  recipe,
  match,
  href,
}: RecipeRowProps): ReactNode {
  const { t } = useTranslation();
  const { lang, phase } = useSettings();
  const formats = useFormats();

  const title = localize(recipe.title, lang);
  const facts = [
    durationText(t, recipe.totalMinutes),
    t('recipes.protein', { grams: recipe.proteinPerServing_g }),
    laterPhaseText(t, recipe, phase),
  ].filter(Boolean);
  const percent = match && formats.percent(match.share);
  const lacking = match && matchText(t, match, lang);

  return (
    <Pressable
      role="button"
      aria-label={[title, ...facts, percent, lacking]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.navigate(href)}
      className={`${rowClasses} active:opacity-60`}
    >
      <RecipePicture recipe={recipe} size={60} />
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="small" tone="muted">
          {facts.join(' · ')}
        </Text>
        {match && (
          <Text
            variant="small"
            tone={
              match.missing.length + match.low.length === 0
                ? 'positive'
                : 'muted'
            }
          >
            {lacking}
          </Text>
        )}
      </View>
      {match && (
        // The key stops a recycled row from animating from another recipe's share.
        <View key={recipe.id} className="min-w-11 gap-1">
          <Text variant="label" className="text-right">
            {percent}
          </Text>
          <ProgressRail share={match.share} color="positive" />
        </View>
      )}
    </Pressable>
  );
});
