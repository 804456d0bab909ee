import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { DAY, MINUTE } from '@meetup-eta/core';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { databaseFile } from '../src/db/sqlite';
import { temporaryFolder } from './support/installation';
import { ok, outcomeOf, PLACE } from './support/person';
import { startLiveMeetup } from './support/server';
import { ON_SQLITE, startWithConnection } from './support/sqlite';

test('commits are flushed to disk', async () => {
  const { connection } = await startWithConnection();
  const FULL = 2;
  expect(connection.pragma('synchronous', { simple: true })).toBe(FULL);
});

test('a locked database gives 503 to writes, still serves reads, and recovers by itself', async () => {
  const { server, host, guest, meetup } = await startLiveMeetup(1, ON_SQLITE);
  const plan = await guest.plan();
  const socket = await host.connect(meetup);
  const intruder = new Sqlite(databaseFile(server.env.DATA_DIR));
  onTestFinished(() => intruder.close());

  intruder.exec('begin immediate');
  const refused = await guest.share(meetup, 'on_the_way');
  expect([outcomeOf(refused), refused.headers.get('retry-after')]).toEqual([
    '503 unavailable',
    '2',
  ]);
  expect((await socket.share(meetup, server.status('paused'))).error.code).toBe('unavailable');
  expect((await guest.rowOf(meetup)).status).toBe('waiting');
  expect(socket.ofType('changes')).toEqual([]);

  // A token is still renewed, or nobody could read for long.
  await server.pass(DAY);
  expect((await guest.view(plan)).meetup.state).toBe('live');
  intruder.exec('rollback');
  await server.pass(MINUTE);
  expect(await guest.noticeKinds()).toEqual(['went_live']);
});

test('a full disk gives 503, leaves nothing half made, and recovers by itself', async () => {
  const { host, connection } = await startWithConnection();
  const create = () =>
    host.call('POST', '/meetups', { ...PLACE, mode: 'now', note: '👨‍👩‍👧‍👦'.repeat(200) });
  connection.pragma('max_page_count = 1');
  expect(outcomeOf(await create())).toBe('503 unavailable');
  expect(connection.prepare('select count(*) from codes').pluck().get()).toBe(1);

  connection.pragma('max_page_count = 100000');
  ok(await create());
  expect((await host.me()).meetups).toHaveLength(2);
  expect(connection.pragma('integrity_check', { simple: true })).toBe('ok');
});

test('the data folder and its files are private to their owner', async () => {
  const DATA_DIR = join(temporaryFolder(), 'new');
  await startLiveMeetup(0, { ...ON_SQLITE, DATA_DIR });
  const modeOf = (name) => (statSync(join(DATA_DIR, name)).mode & 0o777).toString(8);
  expect(modeOf('.')).toBe('700');
  expect(readdirSync(DATA_DIR).map(modeOf)).toEqual(['600', '600', '600']);
});
