import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import chimeFile from '../../assets/chime.m4a';
import type { Audio } from './audio';

export const nativeAudio: Audio = {
  async chime() {
    await setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: 'mixWithOthers',
    });
    const player = createAudioPlayer(chimeFile);
    player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
      if (didJustFinish) player.remove();
    });
    player.play();
  },
};
