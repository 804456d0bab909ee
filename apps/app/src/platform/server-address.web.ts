import type { Cancel } from '@meetup-eta/core';

/** A page belongs to the server that sent it. */
export const canChangeServer: boolean = false;

/** An origin, with no slash at the end. */
export function serverAddress(): string {
  return location.origin;
}

/** On a phone the app starts over with a client for the new server. A browser goes there. */
export function changeServerAddress(origin: string): void {
  location.assign(origin);
}

export function watchServerAddress(_listener: () => void): Cancel {
  return () => {};
}
