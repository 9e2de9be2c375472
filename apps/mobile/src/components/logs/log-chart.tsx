import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useValueText } from '@/hooks/logs/use-value-text';
import { useToday } from '@/hooks/use-clock';
import { useSettings } from '@/hooks/use-settings';
import {
  periods,
  summarize,
  toSeries,
  type DailyValue,
  type Period,
} from '@/lib/charts/series';
import type { LogName } from '@/lib/logs/routes';
import { Chart } from '../charts/chart';
import { Figures } from '../ui/figures';
import { NoticeLine } from '../notice/notice-line';
import { ChoiceChips } from '../ui/choice-chips';
import { Text } from '../ui/text';
import { logLooks } from './log-looks';

const figureNames = ['average', 'lowest', 'highest'] as const;

export function LogChart({
  log,
  values,
}: {
  log: LogName;
  values: DailyValue[];
}): ReactNode {
  const { t } = useTranslation();
  const { glucoseUnit } = useSettings();
  const today = useToday();
  const valueText = useValueText(log);
  const [period, setPeriod] = useState<Period>(7);

  const title = t(`logs.${log}.chart`, { unit: glucoseUnit });
  const series = toSeries(values, today, period);
  const summary = summarize(series);
  const figures = summary && {
    average: valueText(summary.average),
    lowest: valueText(summary.lowest),
    highest: valueText(summary.highest),
  };

  return (
    <View className="gap-3">
      <ChoiceChips
        label={t('logs.chart.period')}
        options={periods.map((count) => ({
          value: count,
          label: t('logs.chart.days', { count }),
        }))}
        value={period}
        onChange={setPeriod}
      />
      <Text variant="label" className="pt-1">
        {title}
      </Text>
      <Chart
        {...logLooks[log].chart}
        series={series}
        lastDay={today}
        spokenSummary={
          figures ? t('logs.chart.summary', { title, ...figures }) : title
        }
      />
      {figures && (
        <Figures
          variant="strong"
          figures={figureNames.map((name) => ({
            label: t(`logs.chart.${name}`),
            value: figures[name],
          }))}
        />
      )}
      <View>
        <Text variant="small" tone="muted">
          {summary
            ? t('logs.chart.loggedDays', {
                logged: summary.loggedDays,
                days: period,
              })
            : t('logs.chart.nothing')}
        </Text>
        <NoticeLine />
      </View>
    </View>
  );
}
