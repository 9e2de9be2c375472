import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDueHabits } from '@/hooks/habits/use-habits';
import { useSlots } from '@/hooks/plan/use-plan';
import { useDueSupplements } from '@/hooks/supplements/use-supplements';
import { useToday } from '@/hooks/use-clock';
import { recipeTitle } from '@/i18n/kitchen-phrases';
import { listText } from '@/i18n/phrases';
import { useLanguage } from '@/i18n/use-language';
import { logRoutes, type LogName } from '@/lib/logs/routes';
import { tally, type Tally } from '@/lib/routines/tally';
import type { Day } from '@/lib/time/days';
import { logLooks } from '../logs/log-looks';
import { NoticeLine } from '../notice/notice-line';
import { WaterProgress } from '../today/water-progress';
import { Icon } from '../ui/icon';
import { Row } from '../ui/row';
import { Screen } from '../ui/screen';
import { ScrollBody } from '../ui/scroll-body';
import { Tile } from '../ui/tile';

export function DaySummaryScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const supplements = useDueSupplements(today);
  const habits = useDueHabits(today);

  return (
    <Screen title={t('voice.summary.title')}>
      <ScrollBody>
        <WaterProgress today={today} />
        <View>
          <TallyRow log="supplement" {...tally(supplements)} />
          <TallyRow log="habit" {...tally(habits)} />
          <MealsRow today={today} />
        </View>
        <NoticeLine />
      </ScrollBody>
    </Screen>
  );
}

function TallyRow({
  log,
  done,
  total,
  left,
}: Tally & { log: LogName }): ReactNode {
  const { t } = useTranslation();
  const { tint, icon } = logLooks[log];
  const stillToCome =
    left.length > 0
      ? t('voice.summary.left', { names: listText(t, left) })
      : undefined;

  return (
    <Row
      title={t(`logs.${log}.title`)}
      detail={total > 0 ? stillToCome : t('today.noneDue')}
      value={total > 0 ? t('voice.summary.doneOf', { done, total }) : undefined}
      leading={
        <Tile tint={tint}>
          <Icon icon={icon} />
        </Tile>
      }
      onPress={() => router.navigate(logRoutes[log])}
    />
  );
}

function MealsRow({ today }: { today: Day }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const titles = useSlots(today, 1).map(({ recipeId }) =>
    recipeTitle(t, recipeId, language),
  );

  return (
    <Row
      title={t('planner.todaysMeals')}
      detail={titles.join('\n') || t('voice.summary.noMeals')}
      leading={
        <Tile tint="sand">
          <Icon icon={CalendarDays} />
        </Tile>
      }
      onPress={() => router.dismissTo('/planner')}
    />
  );
}
