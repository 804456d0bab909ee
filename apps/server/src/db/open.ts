import type { Settings } from '../settings';
import { migrate } from './migrate';
import { databaseFile, openSqlite } from './sqlite';
import type { Storage } from './storage';

/** Opens the database that the settings name, and brings it to today's format. */
export async function openStorage(
  settings: Pick<Settings, 'DATA_DIR' | 'DATABASE_URL'>,
): Promise<Storage> {
  const storage = settings.DATABASE_URL
    ? await (await import('./postgres')).openPostgres(settings.DATABASE_URL)
    : openSqlite(databaseFile(settings.DATA_DIR));
  try {
    await migrate(storage);
    return storage;
  } catch (error) {
    await storage.close();
    throw error;
  }
}
