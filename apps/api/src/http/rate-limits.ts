import { getTableName } from 'drizzle-orm';
import {
  RateLimiterPostgres,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { Database } from '../db/database';
import { rateLimits } from '../db/schema';
import type { Settings } from '../settings';

export interface RateLimit {
  byToken: RateLimiterAbstract;
  byAddress: RateLimiterAbstract;
}

export interface RateLimits {
  scans: RateLimit;
  lookups: RateLimit;
}

type CreateLimiter = (options: {
  keyPrefix: string;
  points: number;
  duration: number;
}) => RateLimiterAbstract;

export function createRateLimits(
  settings: Settings,
  createLimiter: CreateLimiter,
): RateLimits {
  const limiter = (keyPrefix: string, points: number): RateLimiterAbstract =>
    createLimiter({
      keyPrefix,
      points,
      duration: settings.RATE_WINDOW_SECONDS,
    });

  return {
    scans: {
      byToken: limiter('scan-token', settings.SCANS_PER_TOKEN),
      byAddress: limiter('scan-address', settings.SCANS_PER_ADDRESS),
    },
    lookups: {
      byToken: limiter('lookup-token', settings.LOOKUPS_PER_TOKEN),
      byAddress: limiter('lookup-address', settings.LOOKUPS_PER_ADDRESS),
    },
  };
}

/** Counts in PostgreSQL, so that every copy of the server sees the same counts. */
export function countInDatabase(database: Database): CreateLimiter {
  return (options) =>
    new RateLimiterPostgres({
      ...options,
      storeClient: database.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
    });
}
