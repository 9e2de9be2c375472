import { localize } from '@lovage/content';
import type { WorkoutSession } from '@lovage/content/wellness';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { durationText } from '@/i18n/phrases';
import { useLanguage } from '@/i18n/use-language';
import { totalMinutes } from '@/lib/workouts/intervals';
import type { SessionStatus } from '@/lib/workouts/program';
import { Icon } from '../ui/icon';
import { Row } from '../ui/row';
import { Text } from '../ui/text';

const markClasses: Record<SessionStatus, string> = {
  done: 'bg-sage',
  next: 'bg-ink',
  later: 'bg-fill',
};

interface SessionRowProps {
  session: WorkoutSession;
  status: SessionStatus;
}

export function SessionRow({ session, status }: SessionRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <Row
      leading={<StatusMark session={session} status={status} />}
      title={localize(session.title, language)}
      detail={durationText(t, totalMinutes(session.intervals))}
      value={status === 'later' ? undefined : t(`workouts.status.${status}`)}
      onPress={() => router.navigate(`/workouts/${session.id}`)}
    />
  );
}

function StatusMark({ session, status }: SessionRowProps): ReactNode {
  return (
    <View
      className={`size-10 items-center justify-center rounded-full ${markClasses[status]}`}
    >
      {status === 'done' ? (
        <Icon icon={Check} size={18} />
      ) : (
        <Text variant="label" tone={status === 'next' ? 'canvas' : 'ink'}>
          {session.day}
        </Text>
      )}
    </View>
  );
}
