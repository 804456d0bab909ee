import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareOutcome, TextFile } from './share.web';

export type { ShareOutcome, TextFile };

/** Opens the share sheet with a message, link included. */
export function shareText(title: string, message: string): Promise<ShareOutcome> {
  return Share.share({ title, message }, { subject: title }).then(
    ({ action }) => (action === Share.sharedAction ? 'shared' : 'dismissed'),
    () => 'failed',
  );
}

/** Hands a file to whatever opens it. The other app reads it later, so it stays in the cache. */
export async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  const file = new File(Paths.cache, name.replaceAll('/', '-'));
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
