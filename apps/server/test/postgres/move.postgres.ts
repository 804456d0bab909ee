import { expect, test } from 'vitest';
import { builtCommand, expectOneLine } from '../support/command';
import { emptyPostgresDatabase } from '../support/installation';
import { ok } from '../support/person';
import { startLiveMeetup } from '../support/server';

const { run } = builtCommand();

test('one command moves a stopped SQLite installation into an empty database', async () => {
  // More members than are copied at once.
  const { server, host, guest, meetup } = await startLiveMeetup(210, { DATABASE_URL: undefined });
  ok(await host.edit(meetup, { note: 'Side door' }));
  const before = await guest.me();
  expectOneLine(await run(server.env, 'move-to-postgres'), /Set DATABASE_URL/);
  const env = { ...server.env, DATABASE_URL: await emptyPostgresDatabase() };
  expectOneLine(await run(env, 'move-to-postgres'), /Stop it first/);

  await server.close();
  expect(await run(env, 'move-to-postgres')).toMatchObject({ code: 0, stderr: '' });
  server.env = env;
  await server.open();
  expect(await guest.me()).toEqual(before);
  expectOneLine(await run(env, 'move-to-postgres'), /in use. Give an empty one/);
});
