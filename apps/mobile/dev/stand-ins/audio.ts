import { Asset } from 'expo-asset';
import type { Audio as AudioService } from '@/services/audio';
import { audioFile } from '@/services/audio-files';
import chimeFile from '../../assets/chime.m4a';

function load(file: number): HTMLAudioElement {
  return new Audio(Asset.fromModule(file).uri);
}

export const audio: AudioService = {
  chime: () => void load(chimeFile).play(),

  openPlayer({ asset, onChange, onFailure }) {
    const element = load(audioFile(asset));
    const listening = new AbortController();
    const on = (event: string, listener: () => void): void =>
      element.addEventListener(event, listener, { signal: listening.signal });

    for (const event of ['play', 'pause', 'timeupdate']) {
      on(event, () =>
        onChange({
          positionSec: element.currentTime,
          isPlaying: !element.paused,
        }),
      );
    }
    on('ended', () => (element.currentTime = 0));
    on('error', onFailure);

    return {
      play: () => void element.play().catch(onFailure),
      pause: () => element.pause(),
      seekTo: (positionSec) => (element.currentTime = positionSec),
      close() {
        listening.abort();
        element.pause();
      },
    };
  },
};
