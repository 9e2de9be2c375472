import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../ui/screen';
import { ScrollBody } from '../ui/scroll-body';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { credits } from './credits';

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t('settings.credits.title')}>
      <ScrollBody>
        <Text>{t('settings.credits.models')}</Text>
        {credits.map(({ topic, lines }) => (
          <Section key={topic} title={t(`settings.credits.${topic}`)}>
            {lines.map((line) => (
              <Text
                key={line}
                selectable
                variant="small"
                tone="muted"
                className="pb-1"
              >
                {line}
              </Text>
            ))}
          </Section>
        ))}
      </ScrollBody>
    </Screen>
  );
}
