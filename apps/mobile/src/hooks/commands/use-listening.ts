import { useEffect, useEffectEvent, useState } from 'react';
import { matchIntent } from '@/lib/voice/match-intent';
import { voiceLanguageFacts } from '@/lib/voice/voice-languages';
import type { SpeechFailure } from '@/services/speech-to-text';
import { useServices } from '../use-services';
import { useRunCommand } from './use-run-command';
import { useVoiceLanguage } from './use-voice-language';

type Listening =
  | { status: 'listening' | 'missed'; heard: string }
  | { status: 'cannotListen'; failure: SpeechFailure };

const started: Listening = { status: 'listening', heard: '' };

/** Listens from the moment it is mounted, and runs the command that it hears. */
export function useListening(onUnderstood: () => void): {
  listening: Listening;
  listenAgain(): void;
} {
  const { speechToText, device } = useServices();
  const language = useVoiceLanguage();
  const runCommand = useRunCommand();
  const [listening, setListening] = useState<Listening>(started);
  const isListening = listening.status === 'listening';

  const answer = useEffectEvent((heard: string) => {
    const intent = matchIntent(heard, language);
    if (!intent) return setListening({ status: 'missed', heard });

    onUnderstood();
    if (runCommand(intent, new Date(), heard)) device.vibrate('tick');
  });

  useEffect(() => {
    if (!isListening) return;

    return speechToText.listen(voiceLanguageFacts(language).locale, {
      onPartial: (heard) => setListening({ status: 'listening', heard }),
      onHeard: (heard) => answer(heard),
      onFailure: (failure) => setListening({ status: 'cannotListen', failure }),
    });
  }, [speechToText, language, isListening]);

  return { listening, listenAgain: () => setListening(started) };
}
