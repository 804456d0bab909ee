import { computeField } from './compute-field';
import type { FieldJob, FieldReply } from './field-builder';

process.on('message', async ({ sources, destination }: FieldJob) => {
  const reply: FieldReply = await computeField(sources, destination).then(
    (field) => ({ field }),
    (error: Error) => ({ failure: error.message }),
  );
  process.send?.(reply);
});

// An orderly exit would wait for a search that nobody wants any more.
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
