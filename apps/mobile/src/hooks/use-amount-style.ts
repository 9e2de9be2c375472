import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createAmountStyle } from '@/i18n/amount-style';
import type { AmountStyle } from '@/lib/amounts/amount-text';
import { useSettings } from './use-settings';

export function useAmountStyle(): AmountStyle {
  const { t } = useTranslation();
  const { lang, units } = useSettings();

  return useMemo(() => createAmountStyle(t, lang, units), [t, lang, units]);
}
