import { localize } from '@lovage/content';
import { meditations, type Meditation } from '@lovage/content/wellness';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useMeditationPlayer } from '@/hooks/meditations/use-meditation-player';
import { useLanguage } from '@/i18n/use-language';
import { captionAt } from '@/lib/meditations/timeline';
import { Banner } from '../ui/banner';
import { GoneScreen } from '../ui/gone-screen';
import { Icon } from '../ui/icon';
import { Screen } from '../ui/screen';
import { ScrollBody } from '../ui/scroll-body';
import { Text } from '../ui/text';
import { tintClasses } from '../ui/tile';
import { MeditationNotes } from './meditation-notes';
import { pictureOf } from './meditation-picture';
import { PlaybackButtons } from './playback-buttons';
import { SeekBar } from './seek-bar';

const panelShareOfWindowHeight = 0.48;

export function MeditationScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const meditation = meditations.find((candidate) => candidate.id === id);

  if (!meditation) return <GoneScreen />;
  return <PlayerScreen key={id} meditation={meditation} />;
}

function PlayerScreen({ meditation }: { meditation: Meditation }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const minHeight = useWindowDimensions().height * panelShareOfWindowHeight;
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
      <ScrollBody>
        {player.hasFailed && (
          <Banner
            message={t('meditations.failed')}
            action={t('common.tryAgain')}
            onPress={player.play}
          />
        )}
        <View
          className={`items-center gap-4 rounded-panel p-6 ${tintClasses[tint]}`}
          style={{ minHeight }}
        >
          <Icon icon={icon} size={32} />
          <View className="grow justify-center pb-6">
            <Text variant="lead" className="text-center">
              {localize(caption?.text ?? meditation.summary, language)}
            </Text>
          </View>
        </View>
        <MeditationNotes />
      </ScrollBody>
    </Screen>
  );
}
