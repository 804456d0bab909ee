import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** Set by scripts/with-postgres.ts. Every test then runs on PostgreSQL in place of SQLite. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'meetup-eta-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function queryPostgres(url, text) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

export async function emptyPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await queryPostgres(POSTGRES_URL, `create database ${name}`);
  onTestFinished(() => queryPostgres(POSTGRES_URL, `drop database ${name} with (force)`));
  return new URL(`/${name}`, POSTGRES_URL).href;
}

/** The settings of an empty installation that lasts as long as the running test. */
export async function newInstallation() {
  return {
    PORT: '0',
    DATA_DIR: temporaryFolder(),
    DATABASE_URL: POSTGRES_URL && (await emptyPostgresDatabase()),
  };
}
