import type { Device } from '@/services/device';
import { Listeners } from './listeners';

export class FakeDevice implements Device {
  tags = ['en-GB'];
  hasOpenedSettings = false;
  vibrations: string[] = [];
  private readonly wakeLocks = new Set<string>();
  private readonly foreground = new Listeners();

  onForeground = this.foreground.add;
  comeToForeground = this.foreground.emit;

  get isKeptAwake() {
    return this.wakeLocks.size > 0;
  }

  languageTags() {
    return this.tags;
  }

  usesImperialUnits() {
    return this.tags[0] === 'en-US';
  }

  openSettings = () => {
    this.hasOpenedSettings = true;
  };

  vibrate(feel: string) {
    this.vibrations.push(feel);
  }

  keepAwake(tag: string) {
    this.wakeLocks.add(tag);
    return () => void this.wakeLocks.delete(tag);
  }
}
