import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
  type AudioStatus,
  type InterruptionMode,
} from 'expo-audio';
import chimeFile from '../../assets/chime.m4a';
import type { Audio, Player, PlayerOptions } from './audio';
import { audioFile } from './audio-files';

const openPlayers = new Set<NativePlayer>();
let bell: AudioPlayer | undefined;

export const nativeAudio: Audio = {
  // iOS refuses to play during a call, when no bell is wanted anyway.
  chime: () => ringBell().catch(freeBell),
  openPlayer: (options) => new NativePlayer(options),
};

async function ringBell(): Promise<void> {
  const isModeTaken = [...openPlayers].some(({ isPlaying }) => isPlaying);
  if (!isModeTaken) await setMode('mixWithOthers');

  freeBell();
  const player = createAudioPlayer(chimeFile);
  bell = player;
  player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
    if (bell === player && (didJustFinish || error)) freeBell();
  });
  player.play();
}

function freeBell(): void {
  if (bell) free(bell);
  bell = undefined;
}

/** The whole app has one mode. Lock-screen controls and pausing for a call need `doNotMix`. */
function setMode(interruptionMode: InterruptionMode): Promise<void> {
  return setAudioModeAsync({
    interruptionMode,
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  });
}

/** `remove` only takes a player off the module's list. It is `release` that frees it. */
function free(player: AudioPlayer): void {
  player.remove();
  player.release();
}

class NativePlayer implements Player {
  isPlaying = false;
  private isOnLockScreen = false;
  private readonly options: PlayerOptions;
  private readonly player: AudioPlayer;

  constructor(options: PlayerOptions) {
    this.options = options;
    this.player = createAudioPlayer(audioFile(options.asset));
    this.player.addListener('playbackStatusUpdate', (status) =>
      this.follow(status),
    );
    openPlayers.add(this);
  }

  play(): void {
    this.start().catch(this.options.onFailure);
  }

  pause(): void {
    this.player.pause();
  }

  seekTo(positionSec: number): void {
    // With no tolerances given, iOS lands wherever is quickest.
    this.player.seekTo(positionSec, 0, 0).catch(this.options.onFailure);
  }

  close(): void {
    openPlayers.delete(this);
    // Pausing is what hands the speaker back to other apps.
    this.player.pause();
    this.player.clearLockScreenControls();
    free(this.player);
  }

  private get isOpen(): boolean {
    return openPlayers.has(this);
  }

  private async start(): Promise<void> {
    await setMode('doNotMix');
    if (!this.isOpen) return;

    // Once only: iOS adds its button handlers again at every call.
    if (!this.isOnLockScreen) {
      this.player.setActiveForLockScreen(true, {
        title: this.options.title,
        artist: 'Lovage',
      });
      this.isOnLockScreen = true;
    }
    this.player.play();
  }

  private follow(status: AudioStatus): void {
    if (!this.isOpen) return;
    const hasResumed = status.playing && !this.isPlaying;
    this.isPlaying = status.playing;
    this.options.onChange({
      positionSec: status.currentTime,
      isPlaying: status.playing,
    });

    if (status.error) {
      this.options.onFailure();
    } else if (status.didJustFinish) {
      // Android would play on from wherever it is sent.
      this.pause();
      this.seekTo(0);
    } else if (hasResumed) {
      this.reclaimSpeaker().catch(this.options.onFailure);
    }
  }

  /**
   * The lock screen resumes without `play`. A chime may have changed the mode
   * by then, and Android needs `play` to take the focus that a call interrupts.
   */
  private async reclaimSpeaker(): Promise<void> {
    await setMode('doNotMix');
    if (this.isOpen && this.player.playing) this.player.play();
  }
}
