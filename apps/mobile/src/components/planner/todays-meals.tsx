import { findRecipe } from '@lovage/content';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSlots } from '@/hooks/plan/use-plan';
import { useCookTimers } from '@/hooks/recipes/use-cook-timers';
import { useToday } from '@/hooks/use-clock';
import { useSettings } from '@/hooks/use-settings';
import { laterPhaseText, recipeTitle } from '@/i18n/kitchen-phrases';
import type { PlanSlot } from '@/lib/plan/plan-slot';
import { timerLink, recipeLink } from '@/lib/recipes/recipe-links';
import { TimerRow } from '../cook/timer-row';
import { RecipePicture } from '../recipes/recipe-picture';
import { Icon } from '../ui/icon';
import { Row } from '../ui/row';
import { Section } from '../ui/section';
import { Tile } from '../ui/tile';

export function TodaysMeals(): ReactNode {
  const { t } = useTranslation();
  const slots = useSlots(useToday(), 1);
  const timers = useCookTimers();

  return (
    <Section title={t('planner.todaysMeals')}>
      {timers.map((timer) => (
        <TimerRow
          key={`${timer.recipeId} ${timer.step}`}
          timer={timer}
          onPress={() => router.navigate(timerLink(timer))}
        />
      ))}
      {slots.map((slot) => (
        <MealRow key={slot.id} slot={slot} />
      ))}
      {slots.length === 0 && (
        <Row
          title={t('planner.planToday')}
          leading={
            <Tile tint="sand">
              <Icon icon={Plus} />
            </Tile>
          }
          onPress={() => router.navigate('/planner')}
        />
      )}
    </Section>
  );
}

function MealRow({ slot }: { slot: PlanSlot }): ReactNode {
  const { t } = useTranslation();
  const { lang, phase } = useSettings();
  const recipe = findRecipe(slot.recipeId);
  const facts = [
    t(`common.meals.${slot.meal}`),
    slot.takenFromPantry
      ? t('planner.cooked')
      : laterPhaseText(t, recipe, phase),
  ];

  return (
    <Row
      title={recipeTitle(t, slot.recipeId, lang)}
      detail={facts.filter(Boolean).join(' · ')}
      leading={recipe && <RecipePicture recipe={recipe} size={44} />}
      onPress={() =>
        router.navigate(recipe ? recipeLink(recipe.id, slot) : '/planner')
      }
    />
  );
}
