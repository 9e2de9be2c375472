import { useMemo } from 'react';
import type { AmountStyle } from '@/lib/amounts/amount-text';
import { useSettings } from './use-settings';

export function useAmountStyle(): AmountStyle {
  const { lang, units } = useSettings();
  return useMemo(() => ({ language: lang, system: units }), [lang, units]);
}
