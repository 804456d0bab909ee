import { type Clock, SECOND } from '@meetup-eta/core';
import { Failure } from '../failure';

/** A server slower than this counts as unreachable. */
export const PATIENCE = 8 * SECOND;

export function withDeadline<Result>(
  clock: Clock,
  delay: number,
  work: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancel = clock.after(delay, () => reject(new Failure('offline')));
    work.then(resolve, reject).finally(cancel);
  });
}
