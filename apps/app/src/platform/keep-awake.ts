import type { Cancel } from '@meetup-eta/core';

export const sharesWhileLocked: boolean = true;

/** Sharing goes on in a pocket, so the phone app never offers to keep the screen on. */
export const canKeepAwake: boolean = false;

export function keepAwake(): Cancel {
  return () => {};
}
