import { lockForServing } from '../db/sqlite';
import { startServer } from '../server';
import { readSettings } from '../settings';

export async function serve(): Promise<void> {
  const { DATA_DIR, DATABASE_URL } = readSettings(process.env);
  const lock = DATABASE_URL ? null : lockForServing(DATA_DIR);
  const server = await startServer({ env: process.env });
  const stop = (): Promise<void> => server.close().then(() => lock?.close());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop);
  console.log(`Group Meetup Eta is at ${server.url}`);
}
