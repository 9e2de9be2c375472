import { localize } from '@lovage/content';
import { meditations, type Meditation } from '@lovage/content/wellness';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMeditationPlayer } from '@/hooks/meditations/use-meditation-player';
import { useKeepAwake } from '@/hooks/use-keep-awake';
import { useLanguage } from '@/i18n/use-language';
import { captionAt } from '@/lib/meditations/timeline';
import { Banner } from '../ui/banner';
import { GoneScreen } from '../ui/gone-screen';
import { Icon } from '../ui/icon';
import { Screen } from '../ui/screen';
import { FullHeightBody } from '../ui/full-height-body';
import { Text } from '../ui/text';
import { tintClasses } from '../ui/tile';
import { MeditationNotes } from './meditation-notes';
import { pictureOf } from './meditation-picture';
import { PlaybackButtons } from './playback-buttons';
import { SeekBar } from './seek-bar';

export function MeditationScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const meditation = meditations.find((candidate) => candidate.id === id);

  if (!meditation) return <GoneScreen />;
  return <PlayerScreen key={id} meditation={meditation} />;
}

function PlayerScreen({ meditation }: { meditation: Meditation }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const player = useMeditationPlayer(meditation);
  const caption = captionAt(meditation, player.positionSec);
  const { icon, tint } = pictureOf(meditation);

  return (
    <Screen
      title={localize(meditation.title, language)}
      footer={
        <>
          <SeekBar meditation={meditation} player={player} />
          <PlaybackButtons player={player} />
        </>
      }
    >
      <FullHeightBody>
        {player.hasFailed && (
          <Banner
            message={t('meditations.failed')}
            action={t('common.tryAgain')}
            onPress={player.play}
          />
        )}
        <View
          className={`grow items-center gap-4 rounded-panel p-6 ${tintClasses[tint]}`}
        >
          <Icon icon={icon} size={32} />
          <View className="grow justify-center pb-6">
            <Text variant="lead" className="text-center">
              {localize(caption?.text ?? meditation.summary, language)}
            </Text>
          </View>
        </View>
        <MeditationNotes />
        {player.isPlaying && language !== 'en' && <KeepCaptionsLit />}
      </FullHeightBody>
    </Screen>
  );
}

/** The voice is English, so in any other language the captions are the guidance. */
function KeepCaptionsLit(): ReactNode {
  useKeepAwake();
  return null;
}
