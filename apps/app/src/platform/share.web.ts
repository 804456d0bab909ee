import { copyText } from './clipboard';

export type ShareOutcome = 'shared' | 'dismissed' | 'copied' | 'failed';

/** Opens the share sheet with a message, link included. Without a share sheet, copies it. */
export async function shareText(title: string, message: string): Promise<ShareOutcome> {
  try {
    await navigator.share({ title, text: message });
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'dismissed';
    return (await copyText(message)) ? 'copied' : 'failed';
  }
}

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

const DOWNLOAD_START_TIME = 60_000;

/** Hands a file to whatever opens it. A browser downloads it. */
export async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_TIME);
}
