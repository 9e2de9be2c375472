import type { Recipe } from '@lovage/content';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '@/i18n/use-language';
import { fractionText } from '@/lib/amounts/amount-text';
import {
  boostRange,
  canBoost,
  servingsRange,
  type Portion,
} from '@/lib/recipes/portion';
import { Stepper } from '../ui/stepper';

interface PortionSteppersProps {
  recipe: Recipe;
  portion: Portion;
  onChange(portion: Portion): void;
}

export function PortionSteppers({
  recipe,
  portion,
  onChange,
}: PortionSteppersProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { servings, proteinBoost_g } = portion;

  return (
    <View className="flex-row flex-wrap gap-2">
      <Stepper
        label={t('recipe.servings.label')}
        decreaseLabel={t('recipe.servings.fewer')}
        increaseLabel={t('recipe.servings.more')}
        range={servingsRange}
        value={servings}
        valueText={fractionText(servings, language)}
        onChange={(value) => onChange({ servings: value, proteinBoost_g })}
      />
      <Stepper
        label={t('recipe.boost.label')}
        decreaseLabel={t('recipe.boost.less')}
        increaseLabel={t('recipe.boost.more')}
        range={boostRange}
        value={proteinBoost_g}
        valueText={
          proteinBoost_g > 0
            ? t('recipe.boost.added', {
                amount: t('amounts.of.g', { amount: proteinBoost_g }),
              })
            : t('recipe.boost.off')
        }
        isDisabled={!canBoost(recipe)}
        onChange={(value) => onChange({ servings, proteinBoost_g: value })}
      />
    </View>
  );
}
