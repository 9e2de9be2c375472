import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';
import { ChoiceRow } from '../ui/choice-sheet';
import { Row } from '../ui/row';
import { Screen } from '../ui/screen';
import { ScrollBody } from '../ui/scroll-body';
import { Section } from '../ui/section';
import { languageChoice, phaseChoice, unitsChoice } from './choices';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const update = useUpdateSettings();

  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <View>
          <ChoiceRow
            {...phaseChoice(t)}
            value={settings.phase}
            onChange={(phase) => update({ phase })}
          />
          <ChoiceRow
            {...languageChoice(t)}
            value={settings.lang}
            onChange={(lang) => update({ lang })}
          />
          <ChoiceRow
            {...unitsChoice(t)}
            value={settings.units}
            onChange={(units) => update({ units })}
          />
        </View>
        <Section title={t('settings.about')}>
          <Row
            title={t('phases.guide.title')}
            onPress={() => router.push('/phases')}
          />
          <Row
            title={t('notice.title')}
            onPress={() => router.push('/notice')}
          />
        </Section>
      </ScrollBody>
    </Screen>
  );
}
