import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SetTick, Tick } from '@/lib/routines/checklist';
import { showToast } from '@/store/toast';
import { CheckRow } from '../ui/check-row';

interface TickRowProps extends Tick {
  name: string;
  isDone: boolean;
  setTick: SetTick;
}

/** A line of a history. Unticking offers Undo, since the line goes if its day is no longer scheduled. */
export const TickRow = memo(function TickRow({
  name,
  isDone,
  setTick,
  ...tick
}: TickRowProps): ReactNode {
  const { t } = useTranslation();

  function change(isChecked: boolean): void {
    const isStored = setTick(tick, isChecked);
    if (isStored && !isChecked)
      showToast(t('logs.deleted'), () => setTick(tick, true));
  }

  return <CheckRow title={name} isChecked={isDone} onChange={change} />;
});
