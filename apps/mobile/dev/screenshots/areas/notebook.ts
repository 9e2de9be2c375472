import type { Shot } from '../shot';

export const notebookShots: Shot[] = [
  { name: 'labs', path: '/labs' },
  { name: 'labs-report', path: '/labs/report' },
  { name: 'labs-add', path: '/labs/edit' },
  {
    name: 'labs-errors',
    path: '/labs/edit',
    prepare: (page, t) =>
      page.getByRole('button', { name: t('common.save') }).click(),
  },
  { name: 'labs-edit', path: '/labs/edit?id=7' },
  { name: 'journal', path: '/journal' },
  { name: 'journal-daily', path: '/journal/edit' },
  { name: 'journal-dream', path: '/journal/edit?id=2' },
];
