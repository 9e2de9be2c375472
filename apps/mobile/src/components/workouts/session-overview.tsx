import { localize } from '@lovage/content';
import type { WorkoutSession } from '@lovage/content/wellness';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { startWorkout } from '@/hooks/workouts/start-workout';
import { durationText } from '@/i18n/phrases';
import { useLanguage } from '@/i18n/use-language';
import { formatCountdown } from '@/lib/time/countdown';
import {
  exercisesOf,
  totalMinutes,
  type Exercise,
} from '@/lib/workouts/intervals';
import { NoticeLine } from '../notice/notice-line';
import { Button } from '../ui/button';
import { rowClasses, RowText } from '../ui/row';
import { Screen } from '../ui/screen';
import { ScrollBody } from '../ui/scroll-body';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { SessionHistory } from './session-history';

const parts = [
  { kind: 'warmUp', title: 'workouts.kinds.warmUp' },
  { kind: 'work', title: 'workouts.exercises' },
  { kind: 'coolDown', title: 'workouts.kinds.coolDown' },
] as const;

export function SessionOverview({
  session,
}: {
  session: WorkoutSession;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { week, day, intervals } = session;
  const duration = durationText(t, totalMinutes(intervals));

  return (
    <Screen
      footer={
        <Button
          label={t('workouts.start')}
          onPress={() => startWorkout(session)}
        />
      }
    >
      <ScrollBody>
        <View className="gap-1">
          <Text role="heading" variant="title">
            {localize(session.title, language)}
          </Text>
          <Text tone="muted">
            {t('workouts.place', { week, day, duration })}
          </Text>
          <NoticeLine />
        </View>
        {parts.map(({ kind, title }) => (
          <Section key={kind} title={t(title)}>
            {exercisesOf(intervals, kind).map((exercise) => (
              <ExerciseRow key={exercise.label.en} exercise={exercise} />
            ))}
          </Section>
        ))}
        <SessionHistory sessionId={session.id} />
      </ScrollBody>
    </Screen>
  );
}

function ExerciseRow({ exercise }: { exercise: Exercise }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { label, howTo, rounds, seconds } = exercise;
  const time = formatCountdown(seconds);

  return (
    <View accessible className={rowClasses}>
      <RowText
        title={localize(label, language)}
        detail={localize(howTo, language)}
      />
      <Text variant="label">
        {rounds > 1 ? t('workouts.rounds', { rounds, time }) : time}
      </Text>
    </View>
  );
}
