import { useTranslation } from 'react-i18next';
import { durationText } from '@/i18n/phrases';
import { useFormats } from '@/i18n/use-language';
import { glucoseScales } from '@/lib/logs/glucose';
import type { LogName } from '@/lib/logs/routes';
import { toFluidOunces } from '@/lib/logs/water';
import { useSettings } from '../use-settings';

/** Words a log's value with its unit: "5.5 mmol/L", "7 h 30 min", "500 ml (17 fl oz)". */
export function useValueText(log: LogName): (value: number) => string {
  const { t } = useTranslation();
  const { number } = useFormats();
  const { glucoseUnit, units } = useSettings();

  return (value) => {
    switch (log) {
      case 'glucose':
        return `${number(value, glucoseScales[glucoseUnit].decimals)} ${glucoseUnit}`;
      case 'sleep':
        return durationText(t, Math.round(value * 60));
      case 'water':
        return t(`logs.water.${units}`, {
          ml: number(value, 0),
          ounces: number(toFluidOunces(value), 0),
        });
      default:
        return number(value, 1);
    }
  };
}
