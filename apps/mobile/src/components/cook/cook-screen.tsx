import { findRecipe, type Recipe } from '@lovage/content';
import { router, useLocalSearchParams } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { goBack } from '@/hooks/go-back';
import { useCookTimers } from '@/hooks/recipes/use-cook-timers';
import { useScaledRecipe } from '@/hooks/recipes/use-scaled-recipe';
import { useKeepAwake } from '@/hooks/use-keep-awake';
import { readMealTime } from '@/lib/plan/plan-slot';
import type { CookTimer } from '@/lib/recipes/cook-timer';
import { readPortion } from '@/lib/recipes/portion';
import { timerLink } from '@/lib/recipes/recipe-links';
import { IngredientRow } from '../recipe/ingredient-row';
import { Button } from '../ui/button';
import { ButtonPair } from '../ui/button-pair';
import { GoneScreen } from '../ui/gone-screen';
import { IconButton } from '../ui/icon-button';
import { Note } from '../ui/note';
import { ScreenFrame } from '../ui/screen-frame';
import { ScrollBody } from '../ui/scroll-body';
import { StepHeader } from '../ui/step-header';
import { Text } from '../ui/text';
import { FinishButton } from './finish-button';
import { StepTimer } from './step-timer';
import { TimerRow } from './timer-row';

type CookParams = {
  id: string;
  step?: string;
  servings?: string;
  proteinBoost_g?: string;
};

export function CookScreen(): ReactNode {
  const params = useLocalSearchParams<CookParams>();
  const recipe = findRecipe(params.id);

  return recipe ? <Cooking recipe={recipe} params={params} /> : <GoneScreen />;
}

/** The step is in the route, so that a timer's notification can open it. */
function Cooking({
  recipe,
  params,
}: {
  recipe: Recipe;
  params: CookParams;
}): ReactNode {
  const { t } = useTranslation();
  const mealTime = readMealTime(params);
  const portion = readPortion(recipe, params);
  const { steps, needs, advice } = useScaledRecipe(recipe, portion);
  const timers = useCookTimers();
  useKeepAwake();

  const shown = steps[Number(params.step ?? 1) - 1];
  if (!shown) return <GoneScreen />;

  const { number: step, text, lines, timerSec } = shown;
  const otherTimers = timers.filter(
    (timer) => timer.recipeId !== recipe.id || timer.step !== step,
  );

  function show(next: number): void {
    router.setParams({ step: next });
    AccessibilityInfo.announceForAccessibility(steps[next - 1]?.text ?? '');
  }

  function open(timer: CookTimer): void {
    if (timer.recipeId === recipe.id) show(timer.step);
    else router.push(timerLink(timer));
  }

  return (
    <ScreenFrame
      header={
        <StepHeader step={step} total={steps.length}>
          <IconButton icon={X} label={t('common.close')} onPress={goBack} />
        </StepHeader>
      }
      footer={
        <ButtonPair>
          <Button
            variant="quiet"
            label={t('cook.previous')}
            isDisabled={step === 1}
            onPress={() => show(step - 1)}
          />
          {step < steps.length ? (
            <Button label={t('cook.next')} onPress={() => show(step + 1)} />
          ) : (
            <FinishButton recipe={recipe} needs={needs} mealTime={mealTime} />
          )}
        </ButtonPair>
      }
    >
      <ScrollBody key={step}>
        {step === 1 && advice && <Note message={t(`recipe.${advice}`)} />}
        <Text variant="lead">{text}</Text>
        <View>
          {lines.map((line) => (
            <IngredientRow key={line.id} {...line} />
          ))}
        </View>
        {timerSec !== undefined && (
          <StepTimer
            timedStep={{
              recipeId: recipe.id,
              step,
              mealTime: mealTime ?? null,
              ...portion,
            }}
            fullSeconds={timerSec}
          />
        )}
        <View>
          {otherTimers.map((timer) => (
            <TimerRow
              key={`${timer.recipeId} ${timer.step}`}
              timer={timer}
              onPress={() => open(timer)}
            />
          ))}
        </View>
      </ScrollBody>
    </ScreenFrame>
  );
}
