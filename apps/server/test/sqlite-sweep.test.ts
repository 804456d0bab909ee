import { readFileSync, renameSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { MINUTE } from '@meetup-eta/core';
import Sqlite from 'better-sqlite3';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { databaseFile } from '../src/db/sqlite';
import { PageGaps } from '../src/db/sqlite-gaps';
import { ok } from './support/person';
import { startLiveMeetup } from './support/server';
import { ON_SQLITE, startWithConnection } from './support/sqlite';

const holdsStrays = async (server) => (await server.everythingStored()).includes('STRAY');
const allRows = (db) => db.prepare('select * from rows order by id').all();

/** Makes, resizes and deletes marked rows until SQLite has left copies, and keeps none of them. */
function churn(connection) {
  connection.exec('create table rows (id integer primary key, text text)');
  connection.exec('create index rows_by_text on rows (substr(text, 1, 40))');
  const insert = connection.prepare('insert into rows values (?, ?)');
  const resize = connection.prepare('update rows set text = ? where id = ?');
  const remove = connection.prepare('delete from rows where id = ?');
  const random = fc.sample(fc.noBias(fc.nat()), { seed: 1, numRuns: 240_000 });
  const below = (bound) => random.pop() % bound;
  connection.transaction(() => {
    const ids = [];
    for (let step = 0; step < 60_000; step++) {
      const [action, text] = [below(100), 'STRAY'.repeat(30 + below(60))];
      if (action < 45 || ids.length === 0) ids.push(step) && insert.run(step, text);
      else if (action < 60) resize.run(text, ids[below(ids.length)]);
      else remove.run(ids.splice(below(ids.length), 1)[0]);
    }
    // Some spill onto pages of their own, with every byte that could pass for a page's header.
    for (const id of ids) resize.run('\x02\x05\n\r-'.repeat(id % 50 ? 60 : 2000), id);
  })();
}

async function startWithStrays(prepare) {
  const scene = await startWithConnection();
  await scene.server.pass(MINUTE);
  prepare?.(scene.connection);
  churn(scene.connection);
  ok(await scene.host.call('DELETE', '/me'));
  expect(await holdsStrays(scene.server)).toBe(true);
  return scene;
}

function expectSound(file, rows) {
  const db = new Sqlite(file, { readonly: true });
  expect(db.pragma('integrity_check', { simple: true })).toBe('ok');
  expect(JSON.stringify(allRows(db)) === JSON.stringify(rows)).toBe(true);
  db.close();
}

test('stray copies of deleted rows are wiped for good, and every other row stands', async () => {
  const { server, connection } = await startWithStrays();
  const rows = allRows(connection);
  await server.pass(MINUTE);
  expect(await holdsStrays(server)).toBe(false);
  expectSound(connection.name, rows);

  connection.exec("update rows set text = replace(text, '-', '+')");
  expect(await holdsStrays(server)).toBe(false);
});

function churnAndWriteOver(connection) {
  churn(connection);
  const [{ log: pages }] = connection.pragma('wal_checkpoint(passive)');
  connection.exec(`create table ballast as select zeroblob(${pages} * 4096)`);
}

function byAnotherProgram(connection, use) {
  const other = new Sqlite(connection.name);
  other.pragma('secure_delete = on');
  use(other);
  other.close();
}

test.each([
  ['were written through the log', churn],
  ['went through a log that has since been written over', churnAndWriteOver],
  [
    'another program moved out of the log',
    (connection) => {
      churn(connection);
      byAnotherProgram(connection, (other) => other.pragma('wal_checkpoint(truncate)'));
    },
  ],
  [
    'another program wrote',
    (connection) =>
      byAnotherProgram(connection, (other) => {
        churn(other);
        other.pragma('wal_checkpoint(truncate)');
      }),
  ],
])('a later sweep finds the copies on pages that %s', async (_, soil) => {
  const { server, host, guest, meetup, connection } = await startWithConnection();
  await server.pass(MINUTE);
  soil(connection);
  ok(await guest.share(meetup, 'paused'));
  await server.pass(MINUTE);
  expect(await holdsStrays(server)).toBe(true);

  ok(await host.call('DELETE', '/me'));
  await server.pass(MINUTE);
  expect(await holdsStrays(server)).toBe(false);
});

test("another program's count of the log's restarts does not hide one of ours", async () => {
  const { server, host, meetup, connection } = await startWithConnection();
  await server.pass(MINUTE);
  connection.exec('create table ours (x)');
  const ourCount = readFileSync(`${connection.name}-wal`).readUInt32BE(12);
  byAnotherProgram(connection, (other) => {
    for (let count = 0; count <= ourCount; count++) other.pragma('wal_checkpoint(truncate)');
    other.exec('create table theirs (x)');
  });
  ok(await host.act(meetup, 'end'));
  await server.pass(0);

  churnAndWriteOver(connection);
  ok(await host.call('DELETE', '/me'));
  await server.pass(MINUTE);
  expect(await holdsStrays(server)).toBe(false);
});

test('a database file that is a link to another is scrubbed too', async () => {
  const { server, guest } = await startLiveMeetup(1, ON_SQLITE);
  await server.close();
  const [link, file] = [databaseFile(server.env.DATA_DIR), join(server.env.DATA_DIR, 'moved.db')];
  renameSync(link, file);
  symlinkSync(file, link);
  await server.open();
  expect(await server.everythingStored()).toContain('Guest 1');
  ok(await guest.call('DELETE', '/me'));
  expect(await server.everythingStored()).not.toContain('Guest 1');
});

test('a later sweep reads only the pages that were written', async () => {
  const { server } = await startWithStrays();
  const findAll = vi.spyOn(PageGaps.prototype, 'findAll');
  onTestFinished(() => findAll.mockRestore());
  await server.pass(MINUTE);
  expect(await holdsStrays(server)).toBe(false);
  expect(findAll).not.toHaveBeenCalled();
});

test("a meetup's end, which deletes its statuses, is followed by a sweep", async () => {
  const { server, host, meetup, connection } = await startWithConnection();
  await server.pass(MINUTE);
  churn(connection);
  ok(await host.act(meetup, 'end'));
  await server.pass(MINUTE);
  expect(await holdsStrays(server)).toBe(false);
});

test('statuses are stored while a sweep goes through a large file', async () => {
  const { server, guest, meetup, connection } = await startWithStrays((db) =>
    db.exec('create table ballast as select zeroblob(100 * 1024 * 1024)'),
  );
  const socket = await guest.connect();
  let storedMeanwhile = 0;
  let isSwept = false;
  const sweeping = server.pass(MINUTE).then(() => (isSwept = true));
  while (!isSwept && storedMeanwhile < 200) {
    expect((await socket.share(meetup, server.status('paused'))).type).toBe('ack');
    storedMeanwhile++;
  }
  await sweeping;
  expect(storedMeanwhile).toBeGreaterThan(2);
  expect(await holdsStrays(server)).toBe(false);
  expectSound(connection.name, allRows(connection));
});

test('a sweep that a reader such as a backup holds up is made a minute later', async () => {
  const { server, guest, meetup } = await startWithStrays();
  const reader = new Sqlite(databaseFile(server.env.DATA_DIR), { readonly: true });
  onTestFinished(() => reader.close());
  reader.exec('begin; select count(*) from rows');
  ok(await guest.share(meetup, 'paused'));
  await server.pass(MINUTE);
  expect(await holdsStrays(server)).toBe(true);

  reader.exec('commit');
  await server.pass(MINUTE);
  expect(await holdsStrays(server)).toBe(false);
});

test('a sweep that a stop left undone is made after the next start', async () => {
  const { server } = await startWithStrays();
  await server.restart();
  await server.pass(0);
  expect(await holdsStrays(server)).toBe(false);
});

test('a database that another tool has set to vacuum itself is set back before any sweep', async () => {
  const { server, connection } = await startWithConnection();
  connection.exec('pragma auto_vacuum = full; vacuum');
  expect(await server.query('select * from pragma_auto_vacuum')).toEqual([{ auto_vacuum: 0 }]);
});
