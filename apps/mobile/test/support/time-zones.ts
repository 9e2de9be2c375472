import { afterEach, beforeEach, describe, vi } from 'vitest';

const zones = ['America/Los_Angeles', 'Europe/Berlin', 'Pacific/Auckland'];

/** Runs logic tests on both sides of UTC. */
export function inEachTimeZone(declareTests: () => void) {
  describe.each(zones)('in %s', (zone) => {
    beforeEach(() => void vi.stubEnv('TZ', zone));
    afterEach(() => void vi.unstubAllEnvs());
    declareTests();
  });
}
