import { expect, it } from 'vitest';
import { readSettings } from './settings';

it('takes a limit from the environment', () => {
  expect(readSettings({ SCANS_PER_TOKEN: '5' }).SCANS_PER_TOKEN).toBe(5);
});

it('treats an empty setting as unset', () => {
  expect(readSettings({ PORT: '' }).PORT).toBe(3000);
});

it('names a setting that is no number', () => {
  expect(() => readSettings({ SCAN_THREADS: 'many' })).toThrow(
    'SCAN_THREADS must be a whole number, 1 or more.',
  );
});
