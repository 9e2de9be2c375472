import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { readDatabaseUrl } from '../src/settings';

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Makes an empty database on the server at DATABASE_URL, and leaves the one named there alone. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const serverUrl = readDatabaseUrl(process.env);
  const name = `lovage_scratch_${randomBytes(6).toString('hex')}`;
  await runStatement(serverUrl, `create database ${name}`);

  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    drop: () =>
      runStatement(serverUrl, `drop database if exists ${name} with (force)`),
  };
}

export async function runStatement(
  url: string,
  statement: string,
): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}
