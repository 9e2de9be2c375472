import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '@/hooks/use-services';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';
import { useFormats } from '@/i18n/use-language';
import { glucoseUnits } from '@/lib/settings/settings';
import { VoiceLanguageRow } from '../commands/voice-language-row';
import { ChoiceRow } from '../ui/choice-sheet';
import { Row } from '../ui/row';
import { Screen } from '../ui/screen';
import { ScrollBody } from '../ui/scroll-body';
import { Section } from '../ui/section';
import { languageChoice, phaseChoice, unitsChoice } from './choices';
import { DataSection } from './data-section';
import { RemindersSwitch } from './reminders-switch';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { openAlarmSettings } = useServices().device;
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
          <VoiceLanguageRow />
          <ChoiceRow
            {...unitsChoice(t)}
            value={settings.units}
            onChange={(units) => update({ units })}
          />
        </View>
        <Section title={t('settings.tracking')}>
          <Row
            title={t('settings.waterGoal.title')}
            value={t('settings.waterGoal.amount', {
              amount: formats.number(settings.waterGoal_ml),
            })}
            onPress={() => router.navigate('/settings/water-goal')}
          />
          <ChoiceRow
            label={t('settings.glucoseUnit')}
            options={glucoseUnits.map((value) => ({ value, label: value }))}
            value={settings.glucoseUnit}
            onChange={(glucoseUnit) => update({ glucoseUnit })}
          />
          <RemindersSwitch />
          {openAlarmSettings && (
            <Row
              title={t('settings.alarms.title')}
              detail={t('settings.alarms.detail')}
              onPress={openAlarmSettings}
            />
          )}
        </Section>
        <DataSection />
        <Section title={t('settings.about')}>
          <Row
            title={t('phases.guide.title')}
            onPress={() => router.navigate('/phases')}
          />
          <Row
            title={t('notice.title')}
            onPress={() => router.navigate('/notice')}
          />
          <Row
            title={t('settings.credits.title')}
            onPress={() => router.navigate('/settings/credits')}
          />
        </Section>
      </ScrollBody>
    </Screen>
  );
}
