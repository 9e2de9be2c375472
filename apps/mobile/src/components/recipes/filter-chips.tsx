import { meals, type Meal, type Phase } from '@lovage/content';
import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStock } from '@/hooks/pantry/use-pantry';
import type { RecipeFilters } from '@/lib/recipes/find-recipes';
import { phaseChoice } from '../settings/choices';
import { Chip } from '../ui/chip';
import { ChoiceSheet } from '../ui/choice-sheet';
import type { ChoiceProps } from '../ui/option';

export interface FilterProps {
  filters: RecipeFilters;
  onChange(changes: Partial<RecipeFilters>): void;
}

export function FilterChips({ filters, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const stock = useStock();

  function togglePantry(): void {
    onChange({ byPantry: !filters.byPantry });
    if (!filters.byPantry && stock.size === 0) router.navigate('/pantry');
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5 pb-1 pt-3"
    >
      <ChoiceChip<Phase>
        label={t('phases.label')}
        options={[
          { value: null, label: t('recipes.allPhases') },
          ...phaseChoice(t).options,
        ]}
        value={filters.phase}
        onChange={(phase) => onChange({ phase })}
      />
      <Chip
        role="checkbox"
        label={t('recipes.usePantry')}
        isOn={filters.byPantry}
        onPress={togglePantry}
      />
      <Chip
        role="checkbox"
        label={t('recipes.favorites')}
        isOn={filters.onlyFavorites}
        onPress={() => onChange({ onlyFavorites: !filters.onlyFavorites })}
      />
      <ChoiceChip<Meal>
        label={t('recipes.meal')}
        options={[
          { value: null, label: t('recipes.anyMeal') },
          ...meals.map((value) => ({
            value,
            label: t(`common.meals.${value}`),
          })),
        ]}
        value={filters.meal}
        onChange={(meal) => onChange({ meal })}
      />
    </ScrollView>
  );
}

function ChoiceChip<Value>(choice: ChoiceProps<Value | null>): ReactNode {
  return (
    <ChoiceSheet
      {...choice}
      renderOpener={(chosenLabel, open) => (
        <Chip
          label={chosenLabel}
          spokenLabel={`${choice.label}, ${chosenLabel}`}
          icon={ChevronDown}
          isOn={choice.value !== null}
          onPress={open}
        />
      )}
    />
  );
}
