import { useEffect, useReducer } from 'react';
import { useServices } from './use-services';

/** Grows each time the user returns to the app, for effects that must then run again. */
export function useForegroundCount(): number {
  const { device } = useServices();
  const [count, increment] = useReducer((value: number) => value + 1, 0);
  useEffect(() => device.onForeground(increment), [device]);

  return count;
}
