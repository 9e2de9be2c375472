import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useHabitActions,
  useSetHabitCheck,
} from '@/hooks/habits/use-habit-actions';
import { useHabitProgress } from '@/hooks/habits/use-habits';
import { useToday } from '@/hooks/use-clock';
import { useFormats } from '@/i18n/use-language';
import { Figures } from '../ui/figures';
import { Banner } from '../ui/banner';
import { CheckRow } from '../ui/check-row';

/** The streaks, and today's tick for someone who came from a reminder. */
export function HabitStatus({ id }: { id: number }): ReactNode {
  const { t } = useTranslation();
  const { number } = useFormats();
  const today = useToday();
  const progress = useHabitProgress(id, today);
  const setCheck = useSetHabitCheck();
  const { bringBack } = useHabitActions();

  if (!progress) return null;

  return (
    <View className="gap-3">
      {progress.isArchived && (
        <Banner
          message={t('habits.isArchived')}
          action={t('habits.bringBack')}
          onPress={() => bringBack(id)}
        />
      )}
      <Figures
        variant="title"
        figures={[
          { label: t('habits.currentStreak'), value: number(progress.current) },
          { label: t('habits.bestStreak'), value: number(progress.best) },
        ]}
      />
      {progress.isDueToday && (
        <CheckRow
          title={t('habits.doneToday')}
          isChecked={progress.isDoneToday}
          onChange={(isDone) => setCheck({ id, date: today }, isDone)}
        />
      )}
    </View>
  );
}
