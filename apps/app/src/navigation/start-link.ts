import { initialLink } from '../platform/links';
import { changeServerAddress } from '../platform/server-address';

let lastServer: string | null = null;
let carried: string | null = null;

/** Starts the app over on another server, at the link that named it. */
export function switchServer(origin: string, url: string): void {
  carried = url;
  changeServerAddress(origin);
}

/** After a change of server, the link that launched the app is old news. */
export async function startLinkFor(serverUrl: string): Promise<string | null> {
  const hasSwitched = lastServer !== null && lastServer !== serverUrl;
  const url = carried;
  lastServer = serverUrl;
  carried = null;
  return hasSwitched ? url : initialLink();
}
