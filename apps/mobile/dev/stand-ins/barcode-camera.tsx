import type { ReactNode } from 'react';
import type { BarcodeCamera, ViewfinderProps } from '@/services/barcode-camera';

function Viewfinder({ onCode }: ViewfinderProps): ReactNode {
  return (
    <form
      style={{ margin: 'auto' }}
      action={(form) => onCode(String(form.get('code')))}
    >
      <input name="code" aria-label="Barcode" defaultValue="2000000000039" />{' '}
      <button>Scan</button>
    </form>
  );
}

/** Takes a typed code in place of the camera. */
export const barcodeCamera: BarcodeCamera = {
  requestPermission: async () => true,
  isAllowed: async () => true,
  Viewfinder,
};
