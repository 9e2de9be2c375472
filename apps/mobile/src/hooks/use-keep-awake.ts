import { useEffect, useId } from 'react';
import { useServices } from './use-services';

export function useKeepAwake(): void {
  const { device } = useServices();
  const tag = useId();
  useEffect(() => device.keepAwake(tag), [device, tag]);
}
