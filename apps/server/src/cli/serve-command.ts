import type { Command } from 'commander';
import { startServer } from '../server';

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
      const server = await startServer({ env: process.env });
      for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void server.close());
      console.log(`Group Meetup Eta is at ${server.url}`);
    });
}
