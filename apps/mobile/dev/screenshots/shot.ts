import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

export interface Shot {
  name: string;
  path: string;
  /** Brings the screen into the state to capture. */
  prepare?(page: Page, t: TFunction): Promise<unknown>;
}
