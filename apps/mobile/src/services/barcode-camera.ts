import type { ComponentType } from 'react';

export interface ViewfinderProps {
  /** Fires many times a second while a code is in view. */
  onCode(code: string): void;
}

export interface BarcodeCamera {
  /** Shows the phone's prompt if it hasn't been answered yet. */
  requestPermission(): Promise<boolean>;
  isAllowed(): Promise<boolean>;
  Viewfinder: ComponentType<ViewfinderProps>;
}
