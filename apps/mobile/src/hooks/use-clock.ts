import { useCallback, useSyncExternalStore } from 'react';
import { dayOf, type Day } from '@/lib/time/days';
import { useServices } from './use-services';

/**
 * Something read off the clock, such as the seconds left on a timer. It is
 * read at each interval and on returning to the app, and redraws on a change.
 */
export function useClock<Reading extends string | number | boolean>(
  read: (now: number) => Reading,
  intervalMs = 250,
): Reading {
  const { device } = useServices();
  const subscribe = useCallback(
    (check: () => void) => {
      const interval = setInterval(check, intervalMs);
      const stopListening = device.onForeground(check);
      return () => {
        clearInterval(interval);
        stopListening();
      };
    },
    [device, intervalMs],
  );

  return useSyncExternalStore(subscribe, () => read(Date.now()));
}

/** Moves on at midnight, and after a change of time zone. */
export function useToday(): Day {
  return useClock((now) => dayOf(new Date(now)), 5000);
}
