import { Camera, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import type { BarcodeCamera, ViewfinderProps } from './barcode-camera';

function Viewfinder({ onCode }: ViewfinderProps): ReactNode {
  return (
    <CameraView
      style={{ flex: 1 }}
      barcodeScannerSettings={{
        barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'],
      }}
      onBarcodeScanned={({ data }) => onCode(data)}
    />
  );
}

export const nativeBarcodeCamera: BarcodeCamera = {
  isAllowed: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () =>
    (await Camera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};
