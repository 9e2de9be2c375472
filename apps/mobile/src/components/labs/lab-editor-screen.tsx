import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useLabForm } from '@/hooks/labs/use-lab-form';
import {
  useEditedLabResult,
  useLabActions,
} from '@/hooks/labs/use-lab-results';
import type { LabResult } from '@/lib/labs/lab-result';
import { DayField } from '../forms/date-time-fields';
import { EditorScreen } from '../forms/editor-screen';
import { TextField } from '../forms/text-field';
import { GoneScreen } from '../ui/gone-screen';
import { EarlierTests } from './earlier-tests';

// The decimal pads have no minus key.
const signedKeyboard =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const rangeEnds = ['refLow', 'refHigh'] as const;

export function LabEditorScreen(): ReactNode {
  const result = useEditedLabResult();
  return result === 'gone' ? (
    <GoneScreen />
  ) : (
    <LabEditor key={result?.id} result={result} />
  );
}

function LabEditor({ result }: { result: LabResult | undefined }): ReactNode {
  const { t } = useTranslation();
  const { save, remove } = useLabActions();
  const { form, repeatTest } = useLabForm(result);
  const { control } = form;
  const typedTest = useWatch({ control, name: 'test' });

  return (
    <EditorScreen
      title={result ? t('labs.edit') : t('labs.add')}
      form={form}
      onSave={(values) => save(values, result?.id)}
      onDelete={result && (() => remove(result.id))}
    >
      <TextField
        control={control}
        name="test"
        label={t('labs.test')}
        autoCorrect={false}
      />
      {!result && <EarlierTests typed={typedTest} onPick={repeatTest} />}
      <TextField
        control={control}
        name="value"
        label={t('labs.value')}
        keyboardType={signedKeyboard}
      />
      <TextField
        control={control}
        name="unit"
        label={t('common.unit')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {rangeEnds.map((name) => (
        <TextField
          key={name}
          control={control}
          name={name}
          label={t(`labs.${name}`)}
          keyboardType={signedKeyboard}
        />
      ))}
      <DayField control={control} name="date" label={t('common.date')} />
    </EditorScreen>
  );
}
