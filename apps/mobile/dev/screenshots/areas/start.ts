import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Shot } from '../shot';

function acceptNotice(page: Page, t: TFunction): Promise<void> {
  return page.getByRole('button', { name: t('notice.accept') }).click();
}

export const startShots: Shot[] = [
  { name: 'onboarding-language', path: '/welcome?fresh' },
  { name: 'onboarding-notice', path: '/before-you-start?fresh' },
  {
    name: 'onboarding-phase',
    path: '/before-you-start?fresh',
    prepare: acceptNotice,
  },
  {
    name: 'onboarding-units',
    path: '/before-you-start?fresh',
    async prepare(page, t) {
      await acceptNotice(page, t);
      await page
        .getByRole('button', { name: t('common.continue'), exact: true })
        .click();
    },
  },
  { name: 'settings', path: '/settings' },
  { name: 'settings-notice', path: '/notice' },
  { name: 'settings-phases', path: '/phases' },
];
