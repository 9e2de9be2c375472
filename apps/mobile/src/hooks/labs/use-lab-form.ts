import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/use-language';
import { labFormSchema, toTypedLab, type TypedLab } from '@/lib/labs/lab-form';
import type { LabResult, LabValues } from '@/lib/labs/lab-result';
import { useToday } from '../use-clock';
import { useValidatedForm } from '../use-validated-form';

const repeatedFields = ['test', 'unit', 'refLow', 'refHigh'] as const;

export function useLabForm(result: LabResult | undefined): {
  form: UseFormReturn<TypedLab, unknown, LabValues>;
  repeatTest(earlier: LabResult): void;
} {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const form = useValidatedForm(
    (rules) => labFormSchema(rules, t('labs.lowAboveHigh')),
    result
      ? toTypedLab(result, language)
      : { test: '', value: '', unit: '', refLow: '', refHigh: '', date: today },
  );

  function repeatTest(earlier: LabResult): void {
    const typed = toTypedLab(earlier, language);
    for (const name of repeatedFields)
      form.setValue(name, typed[name], { shouldDirty: true });
    form.clearErrors(repeatedFields);
    form.setFocus('value');
  }

  return { form, repeatTest };
}
