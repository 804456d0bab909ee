import type { Cancel } from '@meetup-eta/core';

/** A browser stops sharing when the screen locks. The phone app carries on. */
export const sharesWhileLocked: boolean = false;

export const canKeepAwake: boolean = 'wakeLock' in navigator;

/** Keeps the screen on until cancelled. */
export function keepAwake(): Cancel {
  let lock: Promise<WakeLockSentinel | null> | undefined;
  // The browser drops the lock whenever the page is hidden, and refuses one on a low battery.
  const acquire = (): void => {
    if (!document.hidden) lock = navigator.wakeLock.request('screen').catch(() => null);
  };
  acquire();
  document.addEventListener('visibilitychange', acquire);
  return () => {
    document.removeEventListener('visibilitychange', acquire);
    void lock?.then((held) => held?.release());
  };
}
