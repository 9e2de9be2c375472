import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '@/hooks/use-settings';
import { useFormats } from '@/i18n/use-language';
import { dayOf } from '@/lib/time/days';
import { Screen } from '../ui/screen';
import { ScrollBody } from '../ui/scroll-body';
import { Text } from '../ui/text';
import { NoticeText } from './notice-text';

export function NoticeScreen(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const acceptedOn = dayOf(new Date(useSettings().disclaimerAcceptedAt));

  return (
    <Screen title={t('notice.title')}>
      <ScrollBody>
        <NoticeText />
        <Text variant="small" tone="muted">
          {t('notice.acceptedOn', {
            date: formats.day(acceptedOn, 'withYear'),
          })}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
