import { findRecipe } from '@lovage/content';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions } from 'react-native';
import { mealTimeText, recipeTitle } from '@/i18n/kitchen-phrases';
import { useLanguage } from '@/i18n/use-language';
import type { MealTime } from '@/lib/plan/plan-slot';
import { RecipeGlyph } from '../recipes/recipe-picture';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { tintClasses } from '../ui/tile';

/** Four columns leave no room for larger text. A tap shows the whole title. */
export const gridTextScale = 1.2;

const cellClasses =
  'min-h-[72px] flex-1 items-center justify-center gap-0.5 overflow-hidden rounded-control border p-0.5 active:opacity-60';

interface SlotCellProps {
  mealTime: MealTime;
  recipeId: string | undefined;
  onPress(): void;
}

export function SlotCell({
  mealTime,
  recipeId,
  onPress,
}: SlotCellProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  // On a narrow phone a second line would split words.
  const titleLines = useWindowDimensions().width < 360 ? 1 : 2;
  const when = mealTimeText(t, mealTime, language);

  if (!recipeId) {
    return (
      <Pressable
        role="button"
        aria-label={t('planner.emptySlot', { mealTime: when })}
        onPress={onPress}
        className={`${cellClasses} border-dashed border-divider`}
      >
        <Icon icon={Plus} size={16} color="muted" />
      </Pressable>
    );
  }

  const recipe = findRecipe(recipeId);
  const title = recipeTitle(t, recipeId, language);
  return (
    <Pressable
      role="button"
      aria-label={`${when}, ${title}`}
      onPress={onPress}
      className={`${cellClasses} border-solid border-canvas ${recipe ? tintClasses[recipe.tint] : 'bg-fill'}`}
    >
      {recipe && <RecipeGlyph recipe={recipe} size={24} />}
      <Text
        variant="caption"
        numberOfLines={titleLines}
        maxFontSizeMultiplier={gridTextScale}
        className="text-center"
      >
        {title}
      </Text>
    </Pressable>
  );
}
