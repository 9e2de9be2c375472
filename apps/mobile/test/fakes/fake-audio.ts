import type { Audio } from '@/services/audio';

export class FakeAudio implements Audio {
  chimes = 0;

  chime() {
    this.chimes++;
  }
}
