import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../use-services';

/** Tells someone who isn't looking at the screen that something changed. */
export function useCue(): (announcement: string) => void {
  const { audio, device } = useServices();

  return useCallback(
    (announcement) => {
      audio.chime();
      device.vibrate('alert');
      AccessibilityInfo.announceForAccessibility(announcement);
    },
    [audio, device],
  );
}
