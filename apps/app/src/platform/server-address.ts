import type { Cancel } from '@meetup-eta/core';
import { File } from 'expo-file-system';
import settings from '../../build-settings.json';
import { dataFolder } from './device-data';

export const canChangeServer: boolean = true;

const chosen = new File(dataFolder(), 'server-address');
const listeners = new Set<() => void>();
let address = (chosen.exists && chosen.textSync()) || new URL(settings.serverUrl).origin;

/** An origin, with no slash at the end: the one chosen in Settings, or else the build's. */
export function serverAddress(): string {
  return address;
}

/** The app starts over with a client for the new server. */
export function changeServerAddress(origin: string): void {
  chosen.write(origin);
  address = origin;
  for (const listener of listeners) listener();
}

export function watchServerAddress(listener: () => void): Cancel {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
