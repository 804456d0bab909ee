import { SECOND } from '@meetup-eta/core';

const FIRST_CEILING = 3 * SECOND;
const LAST_CEILING = 60 * SECOND;

/** Doubles up to a minute, with jitter so that devices do not all return together. */
export function backoffDelay(failuresSoFar: number): number {
  const ceiling = Math.min(LAST_CEILING, FIRST_CEILING * 2 ** failuresSoFar);
  return ceiling * (0.2 + 0.8 * Math.random());
}
