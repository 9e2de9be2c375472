import type { Shot } from '../shot';

export const notebookShots: Shot[] = [
  { name: 'labs', path: '/labs' },
  { name: 'labs-report', path: '/labs/report' },
  { name: 'labs-add', path: '/labs/new' },
  {
    name: 'labs-errors',
    path: '/labs/new',
    prepare: (page, t) =>
      page.getByRole('button', { name: t('common.save') }).click(),
  },
  { name: 'labs-edit', path: '/labs/7' },
  { name: 'journal', path: '/journal' },
  { name: 'journal-daily', path: '/journal/new' },
  { name: 'journal-dream', path: '/journal/2' },
];
