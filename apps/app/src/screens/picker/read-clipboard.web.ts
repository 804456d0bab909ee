/** Empty if there is no text, the person refused, or the page is on plain HTTP. */
export async function readClipboard(): Promise<string> {
  try {
    return await navigator.clipboard.readText();
  } catch {
    return '';
  }
}
