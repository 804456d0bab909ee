import { getStringAsync } from 'expo-clipboard';

/** Empty if there is no text, or the person refused. */
export function readClipboard(): Promise<string> {
  return getStringAsync().catch(() => '');
}
