import type { Cancel } from '@meetup-eta/core';

/** A phone gives an app no say in being closed. */
export function askBeforeUnload(): Cancel {
  return () => {};
}
