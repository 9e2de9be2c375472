import type { Device } from '@/services/device';

export const device: Device = {
  languageTags: () => [...navigator.languages],
  usesImperialUnits: () => navigator.language === 'en-US',
  openSettings: () => alert('A phone opens its settings here.'),
  vibrate() {},
  keepAwake: () => () => {},
  onForeground(listener) {
    addEventListener('focus', listener);
    return () => removeEventListener('focus', listener);
  },
};
