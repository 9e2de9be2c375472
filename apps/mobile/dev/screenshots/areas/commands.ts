import type { Shot } from '../shot';

/** Answers the stand-in microphone's prompt. */
function saying(sentence: string): NonNullable<Shot['prepare']> {
  return async (page, t) => {
    page.once('dialog', (dialog) => dialog.accept(sentence));
    await page.getByRole('button', { name: t('voice.speak') }).click();
    await page.getByText(t('voice.quoted', { text: sentence })).waitFor();
  };
}

export const commandsShots: Shot[] = [
  {
    name: 'command-listening',
    path: '/',
    prepare: (page, t) =>
      page.getByRole('button', { name: t('voice.speak') }).click(),
  },
  { name: 'command-done', path: '/', prepare: saying('two glasses of water') },
  { name: 'command-missed', path: '/', prepare: saying('water the plants') },
  { name: 'command-typed', path: '/command' },
  { name: 'command-link', path: '/command?kind=logWater' },
  { name: 'command-day-summary', path: '/day-summary' },
];
