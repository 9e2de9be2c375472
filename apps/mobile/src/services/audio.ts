export interface Playback {
  positionSec: number;
  isPlaying: boolean;
}

export interface PlayerOptions {
  /** A meditation's `audioAsset`. */
  asset: string;
  /** Shown on the lock screen. */
  title: string;
  /** Also reports what the lock screen or a call did. */
  onChange(playback: Playback): void;
  onFailure(): void;
}

/** Plays on in the background, pauses for a call, and goes back to the start at its end. */
export interface Player {
  play(): void;
  pause(): void;
  seekTo(positionSec: number): void;
  /** Stops for good and frees the player. */
  close(): void;
}

export interface Audio {
  /** A short bell, heard over any music that is playing. */
  chime(): void;
  openPlayer(options: PlayerOptions): Player;
}
