import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { ShownWeek } from '@/hooks/plan/use-shown-week';
import { weekText } from '@/i18n/kitchen-phrases';
import { useLanguage } from '@/i18n/use-language';
import { shiftDay } from '@/lib/time/days';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';

export function WeekSwitcher({ monday, show }: ShownWeek): ReactNode {
  const { t } = useTranslation();
  const week = weekText(t, monday, useLanguage());

  return (
    <View className="max-w-full flex-row items-center justify-between rounded-full bg-fill">
      <IconButton
        variant="quiet"
        icon={ChevronLeft}
        label={t('planner.previousWeek')}
        onPress={() => show(shiftDay(monday, -7))}
      />
      <Pressable
        role="button"
        aria-label={week}
        accessibilityHint={t('planner.thisWeek')}
        onPress={() => show(null)}
        className="min-h-11 shrink justify-center active:opacity-60"
      >
        <Text variant="label">{week}</Text>
      </Pressable>
      <IconButton
        variant="quiet"
        icon={ChevronRight}
        label={t('planner.nextWeek')}
        onPress={() => show(shiftDay(monday, 7))}
      />
    </View>
  );
}
