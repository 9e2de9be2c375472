import { phases } from '@lovage/content';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { phaseName } from '@/i18n/phrases';
import { NoticeLine } from '../notice/notice-line';
import { Screen } from '../ui/screen';
import { ScrollBody } from '../ui/scroll-body';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

export function PhaseGuideScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t('phases.guide.title')}>
      <ScrollBody>
        <Text>{t('phases.guide.intro')}</Text>
        {phases.map((phase) => (
          <Section key={phase} title={phaseName(t, phase)}>
            <Text tone="muted">{t(`phases.${phase}.foods`)}</Text>
          </Section>
        ))}
        <Section title={t('phases.guide.leftOutTitle')}>
          <Text tone="muted">{t('phases.guide.leftOut')}</Text>
        </Section>
        <Text>{t('phases.guide.sugarFree')}</Text>
        <NoticeLine />
      </ScrollBody>
    </Screen>
  );
}
