import type { Context } from './context';
import { describeError } from './log';
import { Refusal } from './refusal';

const RETRY_STORAGE_AFTER_SECONDS = 2;

/** What a caller is told of anything thrown. Whatever was not expected is logged. */
export function refusalFor({ storage, log }: Context, error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (storage.isOutage(error)) {
    log.warn(describeError(error), 'storage unavailable');
    return new Refusal('unavailable', undefined, RETRY_STORAGE_AFTER_SECONDS);
  }
  log.error(describeError(error), 'unexpected failure');
  return new Refusal('internal');
}
