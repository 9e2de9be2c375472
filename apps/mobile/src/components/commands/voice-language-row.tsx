import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';
import {
  voiceLanguageFacts,
  voiceLanguages,
} from '@/lib/voice/voice-languages';
import { ChoiceRow } from '../ui/choice-sheet';

const languageOptions = voiceLanguages.map((value) => ({
  value,
  label: voiceLanguageFacts(value).name,
}));

export function VoiceLanguageRow(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const update = useUpdateSettings();

  return (
    <ChoiceRow
      label={t('voice.language.label')}
      options={[
        { value: null, label: t('voice.language.followsApp') },
        ...languageOptions,
      ]}
      value={settings.voiceLang}
      onChange={(voiceLang) => update({ voiceLang })}
    />
  );
}
