import type { Settings } from '../settings';
import { migrate } from './migrate';
import { databaseFile, openSqlite } from './sqlite';
import type { Storage } from './storage';

/** Opens the database that the settings name, and brings it to today's format. */
export async function openStorage(
  settings: Pick<Settings, 'DATA_DIR' | 'DATABASE_URL'>,
): Promise<Storage> {
  if (!settings.DATABASE_URL) return migrated(openSqlite(databaseFile(settings.DATA_DIR)));
  const { openPostgres } = await import('./postgres');
  return migrated(await openPostgres(settings.DATABASE_URL));
}

export async function migrated(storage: Storage): Promise<Storage> {
  try {
    await migrate(storage);
    return storage;
  } catch (error) {
    await storage.close();
    throw storage.explain(error);
  }
}

export async function using<T>(
  opening: Promise<Storage>,
  use: (storage: Storage) => Promise<T>,
): Promise<T> {
  const storage = await opening;
  try {
    return await use(storage);
  } finally {
    await storage.close();
  }
}
