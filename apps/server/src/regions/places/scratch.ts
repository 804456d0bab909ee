import Database from 'better-sqlite3';

/**
 * Room on disk for what does not fit in memory. SQLite unlinks an unnamed database as it opens it,
 * so nothing is left behind however the import ends.
 */
export function openScratch(schema: string): Database.Database {
  const database = new Database('');
  database.exec(`PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF; ${schema}; BEGIN`);
  return database;
}
