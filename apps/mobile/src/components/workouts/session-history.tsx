import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSessionHistory } from '@/hooks/workouts/use-session-history';
import { useFormats } from '@/i18n/use-language';
import { formatCountdown } from '@/lib/time/countdown';
import { IconButton } from '../ui/icon-button';
import { rowClasses, RowText } from '../ui/row';
import { Section } from '../ui/section';

export function SessionHistory({
  sessionId,
}: {
  sessionId: string;
}): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { logs, remove } = useSessionHistory(sessionId);
  if (logs.length === 0) return null;

  return (
    <Section title={t('workouts.history.title')}>
      {logs.map((log) => {
        const date = formats.day(log.date, 'withYear');
        return (
          <View key={log.id} className={rowClasses}>
            <RowText
              title={date}
              detail={t('workouts.history.duration', {
                time: formatCountdown(log.durationSec),
              })}
            />
            <IconButton
              icon={Trash}
              variant="quiet"
              label={t('workouts.history.delete', { date })}
              onPress={() => remove(log)}
            />
          </View>
        );
      })}
    </Section>
  );
}
