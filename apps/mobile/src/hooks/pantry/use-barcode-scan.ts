import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useLanguage } from '@/i18n/use-language';
import { draftOf } from '@/lib/pantry/grocery-form';
import { useCancelable } from '../use-cancelable';
import { useServices } from '../use-services';

type Status = 'aiming' | 'lookingUp' | 'notFound' | 'offline';

/** Looks a code up and opens the pantry form with the product, for the user to confirm. */
export function useBarcodeScan(): {
  status: Status;
  lookUp(code: string): void;
  retry(): void;
} {
  const { barcodeLookup, device } = useServices();
  const language = useLanguage();
  const request = useCancelable();
  const [status, setStatus] = useState<Status>('aiming');
  // The camera reports a code again before the next render can stop it.
  const hasCode = useRef(false);

  return {
    status,
    async lookUp(code) {
      if (hasCode.current) return;
      hasCode.current = true;
      device.vibrate('tick');
      setStatus('lookingUp');

      try {
        const product = await barcodeLookup.find(code, request.begin());
        if (product)
          router.replace({
            pathname: '/pantry/new',
            params: draftOf(product, code, language),
          });
        else setStatus('notFound');
      } catch {
        setStatus('offline');
      }
    },
    retry() {
      hasCode.current = false;
      setStatus('aiming');
    },
  };
}
