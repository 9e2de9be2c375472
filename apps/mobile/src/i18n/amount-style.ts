import type { Language } from '@lovage/content';
import type { TFunction } from 'i18next';
import type { AmountStyle } from '@/lib/amounts/amount-text';
import type { UnitSystem } from '@/lib/settings/settings';

export function createAmountStyle(
  t: TFunction,
  language: Language,
  system: UnitSystem,
): AmountStyle {
  return {
    language,
    system,
    withUnit: (amount, unit, count) =>
      t(`amounts.of.${unit}`, { amount, count }),
    withCounter: (amount, counter) => t('amounts.counted', { amount, counter }),
    withName: (amount, name, kind) =>
      t(`amounts.withName.${kind}`, {
        amount,
        name,
      }),
    trace: (trace) => t(`amounts.${trace}`),
  };
}
