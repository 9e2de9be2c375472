import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHabitActions } from '@/hooks/habits/use-habit-actions';
import { useEditedHabit } from '@/hooks/habits/use-habits';
import { useValidatedForm } from '@/hooks/use-validated-form';
import type { Habit } from '@/lib/routines/habit';
import { habitSchema, toTypedHabit } from '@/lib/routines/habit-form';
import { TimeField } from '../forms/date-time-fields';
import { EditorScreen } from '../forms/editor-screen';
import { TextField } from '../forms/text-field';
import { WeekdaysField } from '../routines/weekdays-field';
import { GoneScreen } from '../ui/gone-screen';
import { HabitStatus } from './habit-status';

export function HabitEditorScreen(): ReactNode {
  const habit = useEditedHabit();

  if (habit === 'gone') return <GoneScreen />;
  return <HabitEditor key={habit?.id} habit={habit} />;
}

function HabitEditor({ habit }: { habit: Habit | undefined }): ReactNode {
  const { t } = useTranslation();
  const { add, update, remove } = useHabitActions();
  const form = useValidatedForm(
    (rules) => habitSchema(rules, t('logs.schedule.chooseDay')),
    toTypedHabit(habit),
  );
  const { control } = form;

  return (
    <EditorScreen
      title={habit ? t('habits.edit') : t('logs.habit.add')}
      form={form}
      onSave={(values) => (habit ? update(habit, values) : add(values))}
      onDelete={habit && (() => remove(habit))}
    >
      {habit && <HabitStatus id={habit.id} />}
      <TextField control={control} name="name" label={t('common.name')} />
      <WeekdaysField control={control} name="days" />
      <TimeField
        control={control}
        name="reminderTime"
        label={t('logs.schedule.time')}
      />
    </EditorScreen>
  );
}
