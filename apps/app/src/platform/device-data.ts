import { Directory, Paths } from 'expo-file-system';

/** A folder of the app's data, made if need be. AppDelegate.swift keeps it all out of backups. */
export function dataFolder(...path: string[]): Directory {
  const folder = new Directory(Paths.document, 'device-data', ...path);
  folder.create({ intermediates: true, idempotent: true });
  return folder;
}

/** A server's name in paths and keychain keys. No two servers share one, and none holds `__`. */
export function keyOf(serverUrl: string): string {
  return new URL(serverUrl).origin.replace(
    /[^a-z0-9.-]/g,
    (character) => `_${character.charCodeAt(0).toString(16)}`,
  );
}
