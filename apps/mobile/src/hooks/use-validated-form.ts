import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod/mini';
import { useFormats, useLanguage } from '@/i18n/use-language';
import { createFieldRules, type FieldRules } from '@/lib/forms/field-rules';

/** A form whose schema reads numbers, and words its errors, in the app's language. */
export function useValidatedForm<Typed extends FieldValues, Clean>(
  createSchema: (rules: FieldRules) => z.ZodMiniType<Clean, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
): UseFormReturn<Typed, unknown, Clean> {
  const { t } = useTranslation();
  const { number } = useFormats();
  const rules = createFieldRules(useLanguage(), {
    required: t('common.field.required'),
    notANumber: t('common.field.notANumber'),
    outOfRange: ({ min, max }) =>
      t('common.field.outOfRange', { min: number(min), max: number(max) }),
    tooLong: (max) => t('common.field.tooLong', { max: number(max) }),
  });

  return useForm({ resolver: zodResolver(createSchema(rules)), defaultValues });
}
