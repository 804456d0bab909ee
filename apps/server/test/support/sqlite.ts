import Sqlite from 'better-sqlite3';
import { vi } from 'vitest';
import { startLiveMeetup } from './server';

export const ON_SQLITE = { DATABASE_URL: undefined };

/** A live meetup, and the server's own connection to its database. */
export async function startWithConnection() {
  const pragma = vi.spyOn(Sqlite.prototype, 'pragma');
  const scene = await startLiveMeetup(1, ON_SQLITE);
  const [connection] = pragma.mock.contexts;
  pragma.mockRestore();
  return { ...scene, connection };
}
