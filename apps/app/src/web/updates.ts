import { Workbox } from 'workbox-window';
import { setUpdate } from '../guest/guest-state';

const CHECK_AT_MOST_EVERY = 60 * 60 * 1000;

/**
 * Installs the service worker, which lets the app open offline. A new release is fetched in the
 * background and never replaces one in use: it is applied as the page next loads, or on a tap.
 */
export async function keepUpToDate(isUntouched: () => boolean): Promise<void> {
  const workbox = new Workbox('/sw.js');
  const apply = (): void => workbox.messageSkipWaiting();

  workbox.addEventListener('waiting', ({ wasWaitingBeforeRegister }) => {
    // The old release's files go when the new worker takes over, so every tab has to reload then.
    workbox.addEventListener('controlling', () => location.reload());
    if (wasWaitingBeforeRegister && isUntouched()) apply();
    else setUpdate(apply);
  });
  await workbox.register();

  // An installed app can stay open for weeks without a page load.
  let checkedAt = Date.now();
  document.addEventListener('visibilitychange', () => {
    if (document.hidden || !navigator.onLine || Date.now() - checkedAt < CHECK_AT_MOST_EVERY)
      return;
    checkedAt = Date.now();
    workbox.update().catch(() => {});
  });
}
