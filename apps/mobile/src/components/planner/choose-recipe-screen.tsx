import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/i18n/use-language';
import { readMealTime } from '@/lib/plan/plan-slot';
import { RecipeBrowser } from '../recipes/recipe-browser';
import { GoneScreen } from '../ui/gone-screen';
import { Screen } from '../ui/screen';

export function ChooseRecipeScreen(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const mealTime = readMealTime(useLocalSearchParams());
  if (!mealTime) return <GoneScreen />;

  return (
    <Screen
      title={t('planner.mealTime', {
        day: formats.day(mealTime.date, 'short'),
        meal: t(`common.meals.${mealTime.meal}`),
      })}
    >
      <RecipeBrowser mealTime={mealTime} />
    </Screen>
  );
}
