import { expect, it } from 'vitest';
import { diffNotifications } from './local-notification';

const at = (time) => ({
  id: 'walk',
  title: 'Walk',
  trigger: { kind: 'once', at: time },
});

it('leaves alone what is already right', () => {
  expect(diffNotifications([at(5)], [at(5)], 0)).toEqual({
    stale: [],
    missing: [],
  });
});

it('replaces a notification that changed', () => {
  expect(diffNotifications([at(5)], [at(6)], 0)).toEqual({
    stale: [at(5)],
    missing: [at(6)],
  });
});

it('does not schedule again what was delivered', () => {
  expect(diffNotifications([], [at(5)], 9).missing).toEqual([]);
});
