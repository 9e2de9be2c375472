import { localize } from '@lovage/content';
import type { Meditation } from '@lovage/content/wellness';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useLanguage } from '@/i18n/use-language';
import { jumpSec, secondWithin } from '@/lib/meditations/timeline';
import type { Player } from '@/services/audio';
import { useServices } from '../use-services';

export interface MeditationPlayer {
  positionSec: number;
  isPlaying: boolean;
  hasFailed: boolean;
  play(): void;
  pause(): void;
  seekTo(positionSec: number): void;
  jumpBack(): void;
  jumpForward(): void;
}

/** Opens the audio at the first Play, and anew after a failure. Leaving the screen closes it. */
export function useMeditationPlayer(meditation: Meditation): MeditationPlayer {
  const { audio } = useServices();
  const language = useLanguage();
  const player = useRef<Player | null>(null);
  const [positionSec, setPositionSec] = useState(0);
  const [isPlaying, setIsPlaying] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  const close = useCallback(() => {
    player.current?.close();
    player.current = null;
  }, []);
  useEffect(() => close, [close]);

  function open(): Player {
    return audio.openPlayer({
      asset: meditation.audioAsset,
      title: localize(meditation.title, language),
      onChange(playback) {
        setPositionSec(secondWithin(meditation, playback.positionSec));
        setIsPlaying(playback.isPlaying);
      },
      onFailure() {
        close();
        setIsPlaying(false);
        setHasFailed(true);
      },
    });
  }

  function play(): void {
    setHasFailed(false);
    if (!player.current) {
      player.current = open();
      if (positionSec > 0) player.current.seekTo(positionSec);
    }
    player.current.play();
  }

  function seekTo(wantedSec: number): void {
    const second = secondWithin(meditation, wantedSec);
    setPositionSec(second);
    player.current?.seekTo(second);
  }

  return {
    positionSec,
    isPlaying,
    hasFailed,
    play,
    pause: () => player.current?.pause(),
    seekTo,
    jumpBack: () => seekTo(positionSec - jumpSec),
    jumpForward: () => seekTo(positionSec + jumpSec),
  };
}
