import { workoutSessions } from '@lovage/content/wellness';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProgramProgress } from '@/hooks/workouts/use-program-progress';
import { useStartNextWorkout } from '@/hooks/workouts/use-start-next-workout';
import { statusOf, weeksOf } from '@/lib/workouts/program';
import { NoticeLine } from '../notice/notice-line';
import { Button } from '../ui/button';
import { ProgressRail } from '../ui/progress-rail';
import { Screen } from '../ui/screen';
import { ScrollBody } from '../ui/scroll-body';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { SessionRow } from './session-row';

export function WorkoutsScreen(): ReactNode {
  const { t } = useTranslation();
  const progress = useProgramProgress();
  const startNext = useStartNextWorkout();
  const { doneIds, isComplete, share } = progress;

  return (
    <Screen
      title={t('workouts.title')}
      footer={
        <Button
          label={t(isComplete ? 'workouts.repeat' : 'workouts.startNext')}
          onPress={startNext}
        />
      }
    >
      <ScrollBody>
        <Text tone="muted">
          {t(isComplete ? 'workouts.programDone' : 'workouts.intro')}
        </Text>
        <View className="gap-2">
          <Text variant="label">
            {t('workouts.progress', {
              done: doneIds.size,
              total: workoutSessions.length,
            })}
          </Text>
          <ProgressRail share={share} color="positive" />
        </View>
        {weeksOf(workoutSessions).map(({ week, sessions }) => (
          <Section key={week} title={t('workouts.week', { week })}>
            {sessions.map((session) => (
              <SessionRow
                key={session.id}
                session={session}
                status={statusOf(session, progress)}
              />
            ))}
          </Section>
        ))}
        <NoticeLine />
      </ScrollBody>
    </Screen>
  );
}
