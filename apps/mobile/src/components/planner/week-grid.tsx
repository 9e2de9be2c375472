import { meals } from '@lovage/content';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSlots } from '@/hooks/plan/use-plan';
import { useToday } from '@/hooks/use-clock';
import { useFormats } from '@/i18n/use-language';
import { slotAt, type MealTime, type PlanSlot } from '@/lib/plan/plan-slot';
import { daysFrom, momentOf, type Day } from '@/lib/time/days';
import { Text } from '../ui/text';
import { gridTextScale, SlotCell } from './slot-cell';

interface WeekGridProps {
  monday: Day;
  onPress(mealTime: MealTime, slot: PlanSlot | undefined): void;
}

/** Each slot names its own day and meal, so screen readers skip the headings. */
export function WeekGrid({ monday, onPress }: WeekGridProps): ReactNode {
  const { t } = useTranslation();
  const slots = useSlots(monday, 7);

  return (
    <View className="-mx-2 gap-1">
      <View aria-hidden className="ml-10 flex-row items-end gap-1">
        {meals.map((meal) => (
          <Text
            key={meal}
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={gridTextScale}
            className="flex-1 text-center"
          >
            {t(`common.meals.${meal}`)}
          </Text>
        ))}
      </View>
      {daysFrom(monday, 7).map((date) => (
        <View key={date} className="flex-row gap-1">
          <DayHeading date={date} />
          {meals.map((meal) => {
            const slot = slotAt(slots, { date, meal });
            return (
              <SlotCell
                key={meal}
                mealTime={{ date, meal }}
                recipeId={slot?.recipeId}
                onPress={() => onPress({ date, meal }, slot)}
              />
            );
          })}
        </View>
      ))}
    </View>
  );
}

function DayHeading({ date }: { date: Day }): ReactNode {
  const formats = useFormats();
  const isToday = useToday() === date;

  return (
    <View aria-hidden className="w-9 items-center justify-center">
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={1}>
        {formats.day(date, 'shortWeekday')}
      </Text>
      <View
        className={`size-7 items-center justify-center rounded-full ${isToday ? 'bg-ink' : 'bg-canvas'}`}
      >
        <Text
          variant="label"
          tone={isToday ? 'canvas' : 'ink'}
          maxFontSizeMultiplier={gridTextScale}
        >
          {momentOf(date).getDate()}
        </Text>
      </View>
    </View>
  );
}
