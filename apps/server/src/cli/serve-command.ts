import type { Command } from 'commander';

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
    .action(async () => (await import('./serve-action')).serve());
}
