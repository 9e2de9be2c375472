import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/hooks/use-clock';
import { useFormats } from '@/i18n/use-language';
import {
  MicrophoneButton,
  MicrophoneClearance,
} from '../commands/microphone-button';
import { TodaysMeals } from '../planner/todays-meals';
import { BlockedRemindersBanner } from '../reminders/blocked-reminders-banner';
import { IconButton } from '../ui/icon-button';
import { TabScreen } from '../ui/screen';
import { ScrollBody } from '../ui/scroll-body';
import { HabitChecklist, SupplementChecklist } from './checklists';
import { TodaysWins } from './todays-wins';
import { WaterProgress } from './water-progress';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();

  return (
    <TabScreen
      title={t('common.tabs.today')}
      eyebrow={formats.day(today, 'full')}
      action={
        <IconButton
          icon={Settings}
          label={t('today.settings')}
          onPress={() => router.navigate('/settings')}
        />
      }
    >
      <ScrollBody>
        <WaterProgress today={today} />
        <TodaysMeals />
        <BlockedRemindersBanner />
        <SupplementChecklist today={today} />
        <HabitChecklist today={today} />
        <TodaysWins today={today} />
        <MicrophoneClearance />
      </ScrollBody>
      <MicrophoneButton />
    </TabScreen>
  );
}
