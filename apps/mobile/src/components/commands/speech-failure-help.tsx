import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useModelDownload } from '@/hooks/commands/use-model-download';
import { useVoiceLanguage } from '@/hooks/commands/use-voice-language';
import { useServices } from '@/hooks/use-services';
import { voiceLanguageFacts } from '@/lib/voice/voice-languages';
import type { SpeechFailure } from '@/services/speech-to-text';
import { Banner } from '../ui/banner';
import { LiveText } from '../ui/live-text';

export function SpeechFailureHelp({
  failure,
}: {
  failure: SpeechFailure;
}): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const { name, locale } = voiceLanguageFacts(useVoiceLanguage());
  const { status, download } = useModelDownload(locale);
  const message = status
    ? t(`voice.download.${status}`)
    : t(`voice.failures.${failure}`, { language: name });

  if (failure === 'denied')
    return (
      <Banner
        message={message}
        action={t('common.openSettings')}
        onPress={() => device.openSettings()}
      />
    );

  if (failure === 'needsModel' && status !== 'requested')
    return (
      <Banner
        message={message}
        action={t('voice.download.start')}
        onPress={download}
      />
    );

  return <LiveText role="alert">{message}</LiveText>;
}
