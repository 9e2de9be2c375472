import { localize } from '@lovage/content';
import type { WorkoutSession } from '@lovage/content/wellness';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { goBack } from '@/hooks/go-back';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import type { WorkoutResult } from '@/hooks/workouts/use-workout';
import { useLanguage } from '@/i18n/use-language';
import { formatCountdown } from '@/lib/time/countdown';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Screen } from '../ui/screen';
import { ScrollBody } from '../ui/scroll-body';
import { Text } from '../ui/text';
import { Tile } from '../ui/tile';

interface SessionResultProps {
  session: WorkoutSession;
  result: WorkoutResult;
}

export function SessionResult({
  session,
  result,
}: SessionResultProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { durationSec, isSaved, saveAgain } = result;

  useLeaveGuard(!isSaved, {
    ...t('workouts.leave', { returnObjects: true }),
    message: t('workouts.notSaved'),
  });

  return (
    <Screen
      footer={
        <Button
          label={t(isSaved ? 'common.continue' : 'common.tryAgain')}
          onPress={isSaved ? goBack : saveAgain}
        />
      }
    >
      <ScrollBody>
        <View className="items-center gap-2 py-8">
          <Tile tint="sage" size={80}>
            <Icon icon={Check} size={36} />
          </Tile>
          <Text role="heading" variant="title" className="pt-4 text-center">
            {t('workouts.finished')}
          </Text>
          <Text tone="muted" className="text-center">
            {localize(session.title, language)}
          </Text>
        </View>
        <View accessible className="items-center rounded-panel bg-fill p-6">
          <Text variant="display">{formatCountdown(durationSec)}</Text>
          <Text variant="small" tone="muted" className="text-center">
            {t('workouts.activeTime')}
          </Text>
        </View>
        {!isSaved && (
          <Text tone="error" className="text-center">
            {t('workouts.notSaved')}
          </Text>
        )}
      </ScrollBody>
    </Screen>
  );
}
