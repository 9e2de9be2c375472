import type { Recipe } from '@lovage/content';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ingredientList } from '@/i18n/kitchen-phrases';
import { useFormats, useLanguage } from '@/i18n/use-language';
import { canBoost } from '@/lib/recipes/portion';
import { proteinIngredients } from '@/lib/recipes/recipe-facts';
import { nutritionPerServing, proteinGain } from '@/lib/recipes/scale';
import { NoticeLine } from '../notice/notice-line';
import { Figures } from '../ui/figures';
import { Text } from '../ui/text';

interface NutritionSummaryProps {
  recipe: Recipe;
  proteinBoost_g: number;
}

export const NutritionSummary = memo(function NutritionSummary({
  recipe,
  proteinBoost_g,
}: NutritionSummaryProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { number } = useFormats();
  const nutrition = nutritionPerServing(recipe, proteinBoost_g);
  const grams = (value: number): string =>
    t('amounts.of.g', { amount: number(value, 0) });

  return (
    <View className="border-b border-divider">
      <Text variant="small" tone="muted">
        {proteinBoost_g > 0
          ? t('recipe.nutrition.boosted', {
              grams: proteinGain(recipe, proteinBoost_g),
            })
          : t('recipe.nutrition.label')}
      </Text>
      <View className="pb-3 pt-1">
        <Figures
          variant="heading"
          figures={[
            {
              label: t('recipe.nutrition.protein'),
              value: grams(nutrition.protein_g),
            },
            {
              label: t('recipe.nutrition.kcal'),
              value: number(nutrition.kcal, 0),
            },
            {
              label: t('recipe.nutrition.carbs'),
              value: grams(nutrition.carbs_g),
            },
            { label: t('recipe.nutrition.fat'), value: grams(nutrition.fat_g) },
          ]}
        />
      </View>
      <Text variant="caption" tone="muted">
        {canBoost(recipe)
          ? t('recipe.boost.explanation', {
              names: ingredientList(t, proteinIngredients(recipe), language),
            })
          : t('recipe.boost.unavailable')}
      </Text>
      <NoticeLine />
    </View>
  );
});
