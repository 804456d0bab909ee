import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres } from './with-postgres/cluster';

// Runs a command with TEST_DATABASE_URL set to a PostgreSQL that lasts as long as the command.
const [command, ...args] = process.argv.slice(2);
if (!command) {
  console.error('Name a command, as in: tsx scripts/with-postgres.ts npx vitest run apps/server');
  process.exit(2);
}

const postgres = await startPostgres();
try {
  const env = { ...process.env, TEST_DATABASE_URL: postgres.url };
  const child = spawn(command, args, { stdio: 'inherit', env });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => child.kill(signal));
  const [code] = await once(child, 'exit');
  process.exitCode = code ?? 1;
} finally {
  await postgres.remove();
}
