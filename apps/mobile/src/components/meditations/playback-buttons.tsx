import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MeditationPlayer } from '@/hooks/meditations/use-meditation-player';
import { useFormats } from '@/i18n/use-language';
import { jumpSec } from '@/lib/meditations/timeline';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';

export function PlaybackButtons({
  player,
}: {
  player: MeditationPlayer;
}): ReactNode {
  const { t } = useTranslation();
  const jump = useFormats().number(jumpSec);
  const { isPlaying } = player;

  return (
    <View className="flex-row items-center justify-center gap-5 pb-2">
      <Button
        variant="quiet"
        size="small"
        icon={RotateCcw}
        label={jump}
        spokenLabel={t('meditations.back')}
        onPress={player.jumpBack}
      />
      <IconButton
        isFilled
        variant="primary"
        icon={isPlaying ? Pause : Play}
        label={t(isPlaying ? 'meditations.pause' : 'meditations.play')}
        onPress={isPlaying ? player.pause : player.play}
      />
      <Button
        variant="quiet"
        size="small"
        icon={RotateCw}
        label={jump}
        spokenLabel={t('meditations.forward')}
        onPress={player.jumpForward}
      />
    </View>
  );
}
