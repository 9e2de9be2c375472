import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Database } from '@/db/database';
import { markDueDoses } from '@/db/due-doses';
import { deleteEntry, logWater } from '@/db/log-entries';
import { unmarkDose } from '@/db/supplements';
import { listText } from '@/i18n/phrases';
import { useFormats } from '@/i18n/use-language';
import { waterRange } from '@/lib/logs/water';
import { dayOf } from '@/lib/time/days';
import type { Intent } from '@/lib/voice/intent';
import { showToast } from '@/store/toast';
import { useWrite } from '../use-write';
import { useStartNextWorkout } from '../workouts/use-start-next-workout';

/** `at` is when it was asked for, and `heard` what the microphone heard. Returns whether it was carried out. */
type RunCommand = (intent: Intent, at: Date, heard?: string) => boolean;

type Report = (message: string, undo?: (db: Database) => void) => void;

/** The one action behind the microphone, typed commands, links and the assistants. */
export function useRunCommand(): RunCommand {
  const { t } = useTranslation();
  const write = useWrite();
  const addWater = useWaterCommand();
  const markSupplements = useSupplementsCommand();
  const startNextWorkout = useStartNextWorkout();

  return (intent, at, heard) => {
    const quote = heard && t('voice.quoted', { text: heard });
    const report: Report = (message, undo) =>
      showToast(
        quote ? `${quote}\n${message}` : message,
        undo && (() => write(undo)),
      );

    switch (intent.kind) {
      case 'logWater':
        return addWater(intent.ml, at, report);
      case 'markSupplementsTaken':
        return markSupplements(at, report);
      case 'startWorkout':
        startNextWorkout();
        if (quote) report(t('voice.workoutStarted'));
        return true;
      case 'daySummary':
        router.navigate('/day-summary');
        if (quote) showToast(quote);
        return true;
    }
  };
}

function useWaterCommand(): (ml: number, at: Date, report: Report) => boolean {
  const { t } = useTranslation();
  const { number } = useFormats();
  const write = useWrite();
  const { min, max } = waterRange;

  return (ml, at, report) => {
    if (ml < min || ml > max) {
      report(
        t('voice.waterOutOfRange', { min: number(min), max: number(max) }),
      );
      return false;
    }

    return write(
      (db) => logWater(db, ml, at),
      (id) =>
        report(t('today.waterAdded', { ml: number(ml) }), (db) =>
          deleteEntry(db, id),
        ),
    );
  };
}

function useSupplementsCommand(): (at: Date, report: Report) => boolean {
  const { t } = useTranslation();
  const write = useWrite();

  return (at, report) =>
    write(
      (db) => markDueDoses(db, at),
      (marked) => {
        if (marked.length === 0) return report(t('voice.nothingToMark'));

        const names = marked.map(({ name }) => name);
        report(t('voice.marked', { names: listText(t, names) }), (db) => {
          for (const { id } of marked) unmarkDose(db, id, dayOf(at));
        });
      },
    );
}
