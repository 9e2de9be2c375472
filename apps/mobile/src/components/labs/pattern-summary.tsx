import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '@/i18n/use-language';
import type { LabPattern } from '@/lib/labs/analyze';
import { Figures } from '../ui/figures';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { valueText } from './lab-text';

const trendIcons = {
  rising: TrendingUp,
  falling: TrendingDown,
  stable: MoveRight,
};

const figures = ['latest', 'lowest', 'highest'] as const;

/** Every trend has the same color, since the app doesn't judge a direction. */
export function PatternSummary({
  pattern,
}: {
  pattern: LabPattern;
}): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { trend, hasTooFewResults, latest } = pattern;

  return (
    <View className="gap-2 border-b border-divider pb-3 pt-6">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="lead">
          {latest.test}
        </Text>
        <View className="flex-row items-center gap-1 rounded-full bg-fill px-3 py-1">
          <Icon icon={trendIcons[trend]} size={16} />
          <Text variant="label">{t(`labs.report.trends.${trend}`)}</Text>
        </View>
      </View>
      <Text variant="small" tone="muted">
        {hasTooFewResults
          ? t('labs.report.tooFew')
          : t(`labs.report.reasons.${trend}`)}
      </Text>
      <Figures
        variant="strong"
        figures={figures.map((figure) => ({
          label: t(`labs.report.${figure}`),
          value: valueText(formats, pattern[figure]),
        }))}
      />
    </View>
  );
}
