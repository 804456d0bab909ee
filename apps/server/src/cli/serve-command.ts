import type { Command } from 'commander';
import { startServer } from '../server';

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('serve the API, the socket and the web app on one port')
    .action(async () => {
      const server = await startServer({ env: process.env });
      for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void server.close());
      console.log(`Group Meetup Eta is at ${server.url}`);
    });
}
