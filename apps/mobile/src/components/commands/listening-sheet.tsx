import { router } from 'expo-router';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListening } from '@/hooks/commands/use-listening';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Sheet } from '../ui/sheet';
import { LiveText } from '../ui/live-text';
import { Text } from '../ui/text';
import { Tile } from '../ui/tile';
import { CommandExamples } from './command-examples';
import { SpeechFailureHelp } from './speech-failure-help';

/** A sheet and not a route, so that no link can turn the microphone on. */
export function ListeningSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { listening, listenAgain } = useListening(onClose);

  function typeInstead(): void {
    onClose();
    router.navigate('/command');
  }

  return (
    <Sheet title={t(`voice.${listening.status}`)} onClose={onClose}>
      {listening.status === 'listening' && (
        <View className="flex-row items-center gap-3">
          <Tile tint="sage" size={56}>
            <Icon icon={Mic} size={26} />
          </Tile>
          <Text variant={listening.heard ? 'lead' : 'body'} className="flex-1">
            {listening.heard || t('voice.onDevice')}
          </Text>
        </View>
      )}
      {listening.status === 'missed' && listening.heard !== '' && (
        <LiveText role="alert" variant="lead">
          {t('voice.quoted', { text: listening.heard })}
        </LiveText>
      )}
      {listening.status === 'cannotListen' ? (
        <SpeechFailureHelp failure={listening.failure} />
      ) : (
        <CommandExamples />
      )}
      <View className="gap-2">
        {listening.status !== 'listening' && (
          <Button
            icon={Mic}
            label={t('common.tryAgain')}
            onPress={listenAgain}
          />
        )}
        <Button
          variant="quiet"
          icon={Keyboard}
          label={t('voice.typed.title')}
          onPress={typeInstead}
        />
      </View>
    </Sheet>
  );
}
