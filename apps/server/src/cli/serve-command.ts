import type { Command } from 'commander';
import { lockForServing } from '../db/sqlite';
import { startServer } from '../server';
import { readSettings } from '../settings';

const SETTINGS = `
Settings come from the environment. docs/server.md lists them all.
  PORT          default: 8787
  HOST          default: 127.0.0.1; 0.0.0.0 lets other machines in
  PUBLIC_URL    the address in invitations, such as https://meet.example.org
  TRUST_PROXY   how many proxies stand in front, or their addresses`;

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('Serve the API, the socket and the web app on one port.')
    .addHelpText('after', SETTINGS)
    .action(async () => {
      const { DATA_DIR, DATABASE_URL } = readSettings(process.env);
      const lock = DATABASE_URL ? null : lockForServing(DATA_DIR);
      const server = await startServer({ env: process.env });
      const stop = (): Promise<void> => server.close().then(() => lock?.close());
      for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop);
      console.log(`Group Meetup Eta is at ${server.url}`);
    });
}
