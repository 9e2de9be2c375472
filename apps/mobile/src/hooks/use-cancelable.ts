import { useEffect, useRef } from 'react';

interface Cancelable {
  /** Cancels the work before it, and gives the signal for the new work. */
  begin(): AbortSignal;
  cancel(): void;
}

/** One request at a time, canceled when the screen closes. */
export function useCancelable(): Cancelable {
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  return {
    begin() {
      controller.current?.abort();
      controller.current = new AbortController();
      return controller.current.signal;
    },
    cancel: () => controller.current?.abort(),
  };
}
