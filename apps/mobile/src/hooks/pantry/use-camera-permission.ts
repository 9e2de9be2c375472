import { useEffect, useState } from 'react';
import { useServices } from '../use-services';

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
