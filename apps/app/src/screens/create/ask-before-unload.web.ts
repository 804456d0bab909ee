import type { Cancel } from '@meetup-eta/core';

/** Has the browser ask before the page is closed or reloaded, until cancelled. */
export function askBeforeUnload(): Cancel {
  const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}
