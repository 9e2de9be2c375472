import { View } from 'react-native';
import type { BarcodeCamera, ViewfinderProps } from '@/services/barcode-camera';

export class FakeBarcodeCamera implements BarcodeCamera {
  isDenied = false;

  Viewfinder = (props: ViewfinderProps) => (
    <View testID="viewfinder" {...props} />
  );

  requestPermission() {
    return this.isAllowed();
  }

  async isAllowed() {
    return !this.isDenied;
  }
}
