import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSymptomSuggestions } from '@/hooks/logs/use-symptoms';
import { useSettings } from '@/hooks/use-settings';
import type { Range } from '@/lib/forms/field-rules';
import type { EntryType } from '@/lib/logs/entry';
import {
  qualityRange,
  ratingSteps,
  severityRange,
  type EntryValues,
  type TypedEntry,
} from '@/lib/logs/entry-form';
import { ChoiceField } from '../forms/choice-field';
import { TextField } from '../forms/text-field';
import { Chip } from '../ui/chip';
import type { Option } from '../ui/option';

type EntryForm = UseFormReturn<TypedEntry, unknown, EntryValues>;

function ratings(range: Range): Option<string>[] {
  return ratingSteps(range).map((step) => ({ value: step, label: step }));
}

/** The fields that differ from log to log. */
export function EntryFields({
  type,
  form,
}: {
  type: EntryType;
  form: EntryForm;
}): ReactNode {
  const { t } = useTranslation();
  const { glucoseUnit } = useSettings();
  const { control } = form;
  const amount = { control, name: 'value', inputMode: 'decimal' } as const;

  switch (type) {
    case 'symptom':
      return (
        <>
          <TextField
            control={control}
            name="text"
            label={t('logs.symptom.name')}
          />
          <EarlierSymptoms form={form} />
          <ChoiceField
            control={control}
            name="value"
            label={t('logs.symptom.severity')}
            options={ratings(severityRange)}
          />
        </>
      );
    case 'glucose':
      return (
        <TextField
          {...amount}
          label={t('logs.glucose.reading', { unit: glucoseUnit })}
        />
      );
    case 'sleep':
      return (
        <>
          <TextField {...amount} label={t('logs.sleep.hours')} />
          <ChoiceField
            control={control}
            name="quality"
            label={t('logs.sleep.quality')}
            options={ratings(qualityRange)}
          />
        </>
      );
    case 'water':
      return <TextField {...amount} label={t('logs.water.amount')} />;
    case 'win':
      return (
        <TextField
          multiline
          control={control}
          name="text"
          label={t('logs.win.question')}
        />
      );
  }
}

function EarlierSymptoms({ form }: { form: EntryForm }): ReactNode {
  const names = useSymptomSuggestions(
    useWatch({ control: form.control, name: 'text' }),
  );
  if (names.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      {names.map((name) => (
        <Chip
          key={name}
          label={name}
          onPress={() =>
            form.setValue('text', name, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      ))}
    </View>
  );
}
