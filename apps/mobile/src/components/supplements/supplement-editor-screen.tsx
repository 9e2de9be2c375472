import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLabelPhoto } from '@/hooks/supplements/use-label-photo';
import {
  useSetDose,
  useSupplementActions,
} from '@/hooks/supplements/use-supplement-actions';
import {
  useDueSupplements,
  useEditedSupplement,
} from '@/hooks/supplements/use-supplements';
import { useToday } from '@/hooks/use-clock';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useLanguage } from '@/i18n/use-language';
import type { Supplement } from '@/lib/routines/supplement';
import {
  supplementSchema,
  toTypedSupplement,
} from '@/lib/routines/supplement-form';
import { TimeField } from '../forms/date-time-fields';
import { EditorScreen } from '../forms/editor-screen';
import { TextField } from '../forms/text-field';
import { NoticeLine } from '../notice/notice-line';
import { WeekdaysField } from '../routines/weekdays-field';
import { CheckRow } from '../ui/check-row';
import { GoneScreen } from '../ui/gone-screen';
import { LabelPhoto } from './label-photo';
import { NutrientRows } from './nutrient-rows';

export function SupplementEditorScreen(): ReactNode {
  const supplement = useEditedSupplement();

  if (supplement === 'gone') return <GoneScreen />;
  return <SupplementEditor key={supplement?.id} supplement={supplement} />;
}

function SupplementEditor({
  supplement,
}: {
  supplement: Supplement | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { add, update, remove } = useSupplementActions();
  const form = useValidatedForm(
    (rules) => supplementSchema(rules, t('logs.schedule.chooseDay')),
    toTypedSupplement(useLanguage(), supplement),
  );
  const { control } = form;
  const photo = useLabelPhoto(form);

  return (
    <EditorScreen
      title={supplement ? t('supplements.edit') : t('logs.supplement.add')}
      form={form}
      onSave={(values) =>
        photo.saveWith((photoUri) =>
          supplement
            ? update(supplement, { ...values, photoUri })
            : add({ ...values, photoUri }),
        )
      }
      onDelete={supplement && (() => remove(supplement))}
    >
      {supplement && <TodaysDose id={supplement.id} />}
      <TextField control={control} name="name" label={t('common.name')} />
      <TextField control={control} name="dose" label={t('supplements.dose')} />
      <WeekdaysField control={control} name="days" />
      <TimeField
        control={control}
        name="time"
        label={t('logs.schedule.time')}
      />
      <NutrientRows form={form} onPhoto={photo.replace} />
      {photo.uri && <LabelPhoto uri={photo.uri} onRemove={photo.remove} />}
      <NoticeLine />
    </EditorScreen>
  );
}

/** A reminder opens this screen, so its dose can be ticked here. */
function TodaysDose({ id }: { id: number }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const due = useDueSupplements(today).find(
    (supplement) => supplement.id === id,
  );
  const setDose = useSetDose();

  if (!due) return null;
  return (
    <CheckRow
      title={t('supplements.takenToday')}
      isChecked={due.isDone}
      onChange={(isDone) => setDose({ id, date: today }, isDone)}
    />
  );
}
