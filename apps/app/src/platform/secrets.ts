import type { Secrets } from '@meetup-eta/client';
import * as SecureStore from 'expo-secure-store';
import { keyOf } from './device-data';

/** Readable in a pocket, where tokens are renewed, and never restored to another phone. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function secretsOf(serverUrl: string): Secrets {
  const scoped = (key: string): string => `${keyOf(serverUrl)}__${key}`;
  return {
    read: (key) => SecureStore.getItemAsync(scoped(key), OPTIONS),
    write: (key, value) => SecureStore.setItemAsync(scoped(key), value, OPTIONS),
    remove: (key) => SecureStore.deleteItemAsync(scoped(key), OPTIONS),
  };
}
