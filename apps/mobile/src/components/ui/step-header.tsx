import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressRail } from './progress-rail';
import { Text } from './text';

/** The header of a screen that goes step by step. Its child is the button that leaves. */
export function StepHeader({
  step,
  total,
  children,
}: PropsWithChildren<{ step: number; total: number }>): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="gap-1 px-5 pb-5 pt-2">
      <View className="-ml-3 min-h-11 flex-row items-center">
        {children}
        <Text variant="small" tone="muted" className="flex-1 text-right">
          {t('common.stepOf', { step, total })}
        </Text>
      </View>
      <ProgressRail share={step / total} />
    </View>
  );
}
