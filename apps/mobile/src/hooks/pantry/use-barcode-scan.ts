import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useLanguage } from '@/i18n/use-language';
import { draftOf } from '@/lib/pantry/grocery-form';
import { useCancellable } from '../use-cancellable';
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
  const request = useCancellable();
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
            pathname: '/pantry/item',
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

/** Undefined while the phone is asking. */
export function useCameraPermission(): boolean | undefined {
  const { barcodeCamera, device } = useServices();
  const [isAllowed, setIsAllowed] = useState<boolean>();

  useEffect(() => {
    void barcodeCamera.requestPermission().then(setIsAllowed);
    // Only a check: on Android a request leaves the app, and returning would request again.
    return device.onForeground(
      () => void barcodeCamera.isAllowed().then(setIsAllowed),
    );
  }, [barcodeCamera, device]);

  return isAllowed;
}
