import type { Shot } from '../shot';

export const settingsShots: Shot[] = [
  {
    name: 'settings-data',
    path: '/settings',
    prepare: (page, t) =>
      page
        .getByRole('button', { name: t('settings.credits.title') })
        .scrollIntoViewIfNeeded(),
  },
  { name: 'settings-water-goal', path: '/settings/water-goal' },
  { name: 'settings-credits', path: '/settings/credits' },
];
