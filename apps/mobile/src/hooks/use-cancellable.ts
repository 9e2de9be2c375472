import { useEffect, useRef } from 'react';

interface Cancellable {
  /** Cancels the work before it, and gives the signal for the new work. */
  begin(): AbortSignal;
  cancel(): void;
}

/** One request at a time, cancelled when the screen closes. */
export function useCancellable(): Cancellable {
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
