import Sqlite from 'better-sqlite3';
import { SetupError } from './setup-error';

/** Keep a reference until it is closed: garbage collection would release it too. */
export interface FileLock {
  close(): void;
}

/** Node has no file locks. SQLite's are the system's, so they end with the process however it ends. */
export function takeLock(file: string, ifTaken: string): FileLock {
  const lock = new Sqlite(file, { timeout: 0 });
  try {
    return lock.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
  } catch (error) {
    lock.close();
    throw (error as { code?: string }).code === 'SQLITE_BUSY' ? new SetupError(ifTaken) : error;
  }
}
