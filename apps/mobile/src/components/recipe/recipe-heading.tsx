import { firstPhaseOf, localize, type Recipe } from '@lovage/content';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSettings } from '@/hooks/use-settings';
import { durationText } from '@/i18n/phrases';
import { ingredientList } from '@/i18n/kitchen-phrases';
import { laterIngredients } from '@/lib/recipes/recipe-facts';
import { RecipePicture } from '../recipes/recipe-picture';
import { Badge } from '../ui/badge';
import { Banner } from '../ui/banner';
import { Text } from '../ui/text';

export const RecipeHeading = memo(function RecipeHeading({
  recipe,
}: {
  recipe: Recipe;
}): ReactNode {
  const { t } = useTranslation();
  const { lang, phase } = useSettings();
  const later = laterIngredients(recipe, phase);
  const first = firstPhaseOf(recipe);
  const last = Math.max(...recipe.phases);
  const facts = [
    durationText(t, recipe.totalMinutes),
    first === last
      ? t('recipe.phase', { phase: first })
      : t('recipe.phases', { first, last }),
  ];

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <RecipePicture recipe={recipe} size={72} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="heading">
            {localize(recipe.title, lang)}
          </Text>
          <Text variant="small" tone="muted">
            {facts.join(' · ')}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1">
        {recipe.tags.map((tag) => (
          <Badge key={tag} label={t(`recipes.tags.${tag}`)} />
        ))}
      </View>
      {later.length > 0 && (
        <Banner
          message={t('recipe.laterPhase', {
            phase: first,
            names: ingredientList(t, later, lang),
          })}
          action={t('phases.guide.title')}
          onPress={() => router.navigate('/phases')}
        />
      )}
    </View>
  );
});
