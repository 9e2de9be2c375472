import type { Audio, Player, PlayerOptions } from '@/services/audio';

class FakePlayer implements Player {
  positionSec = 0;
  isPlaying = false;
  isClosed = false;
  readonly options: PlayerOptions;

  constructor(options: PlayerOptions) {
    this.options = options;
  }

  play() {
    this.isPlaying = true;
    this.report();
  }

  pause() {
    this.isPlaying = false;
    this.report();
  }

  seekTo(positionSec: number) {
    this.positionSec = positionSec;
    this.report();
  }

  close() {
    this.isPlaying = false;
    this.isClosed = true;
  }

  /** Lets time pass, which moves only a player that is playing. */
  runFor(seconds: number) {
    if (this.isPlaying) this.seekTo(this.positionSec + seconds);
  }

  fail() {
    this.pause();
    this.options.onFailure();
  }

  private report() {
    const { positionSec, isPlaying } = this;
    this.options.onChange({ positionSec, isPlaying });
  }
}

export class FakeAudio implements Audio {
  chimes = 0;
  /** The one opened last. */
  player: FakePlayer;

  chime() {
    this.chimes++;
  }

  openPlayer(options: PlayerOptions) {
    this.player = new FakePlayer(options);
    return this.player;
  }
}
