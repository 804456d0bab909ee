import type { Command } from 'commander';
import { backUp, isInDataDir, moveToPostgres, requireDatabase, restore } from '../db/backup';
import { openStorage, using } from '../db/open';
import { rotateSigningKey } from '../identities/keys';
import { readSettings } from '../settings';

export function addDataCommands(program: Command): void {
  program
    .command('backup')
    .description(
      'Write a consistent copy of the database, without regions. The server can keep running.',
    )
    .argument('<file>', 'where to write it; an earlier backup there is replaced')
    .action(async (file: string) => {
      const settings = readSettings(process.env);
      await backUp(settings, file);
      console.log(`Backed up to ${file}. It holds keys and people's plans: keep it private.`);
      console.log('Regions are not in it. On a new machine, add them again with "region add".');
      if (isInDataDir(settings, file)) {
        console.log('Move it out of DATA_DIR: what people delete is not erased from a backup.');
      }
    });

  program
    .command('restore')
    .description('Bring back a backup. Stop the server first.')
    .argument('<file>', 'a file that "backup" wrote, from either kind of database')
    .action(async (file: string) => {
      const kept = await restore(readSettings(process.env), file);
      console.log(`Restored from ${file}.`);
      if (kept) console.log(`The database it replaced is now ${kept}. Delete it once all is well.`);
    });

  program
    .command('move-to-postgres')
    .description('Copy the SQLite database in DATA_DIR to an empty one at DATABASE_URL.')
    .action(async () => {
      const settings = readSettings(process.env);
      await moveToPostgres(settings);
      const old = requireDatabase(settings);
      console.log(`Copied. Start the server with DATABASE_URL set, then delete ${old}.`);
    });

  program
    .command('rotate-key')
    .description('Sign tokens with a new key. Nobody is signed out, and no restart is needed.')
    .action(async () => {
      const settings = readSettings(process.env);
      if (!settings.DATABASE_URL) requireDatabase(settings);
      await using(openStorage(settings), (storage) => rotateSigningKey(storage, Date.now()));
      console.log(
        'Servers take up the new key within a minute, and drop the old one after an hour.',
      );
    });
}
