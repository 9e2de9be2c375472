import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useVoiceLanguage } from '@/hooks/commands/use-voice-language';
import { voiceLanguageFacts } from '@/lib/voice/voice-languages';
import { Text } from '../ui/text';

export function CommandExamples(): ReactNode {
  const { t } = useTranslation();
  const { examples, locale } = voiceLanguageFacts(useVoiceLanguage());

  return (
    <View className="gap-1">
      <Text variant="label">{t('voice.examples')}</Text>
      {Object.values(examples).map((text) => (
        <Text key={text} tone="muted" accessibilityLanguage={locale}>
          {t('voice.quoted', { text })}
        </Text>
      ))}
    </View>
  );
}
