import { type Fix, fixFrom, type LocationSource, type Permission } from '@meetup-eta/client';
import { HOUR, MINUTE, SECOND } from '@meetup-eta/core';

/** Browsers report moves only, and a trip also needs to hear that the device is at rest. */
const ASK_AGAIN_EVERY = 30 * SECOND;
const FRESH = { enableHighAccuracy: true, maximumAge: 0 };
/** Well inside a fix's two minutes, so that a device at rest is never without a fresh one. */
const REPEATED_AFTER = MINUTE;
const LEFTOVER_AFTER = HOUR;
/** Too coarse for a status, and fine enough to notice the next real move. */
const REPEATED_ACCURACY = 200;

/** Safari reports "prompt" whatever was answered, so the answer is kept for this visit. */
let answer: Permission = 'undetermined';
let watched: Fix | null = null;
let lastHeard: { timestamp: number; at: number } | null = null;

export const location: LocationSource = {
  permission,
  async requestPermission() {
    if (!isSecureContext) return 'unavailable';
    const reading = await read({ maximumAge: Number.POSITIVE_INFINITY, timeout: SECOND });
    answer = isRefusal(reading) ? 'denied' : 'granted';
    return answer;
  },
  watch(onFix, onPermissionLost) {
    const { geolocation } = navigator;
    const deliver = (reading: Reading): void => {
      if ('coords' in reading) {
        const [taken, atRest] = [fixFrom(reading), restingFix(reading)];
        watched = atRest ?? taken;
        onFix(taken);
        if (atRest) onFix(atRest);
      } else if (isRefusal(reading)) {
        answer = 'denied';
        onPermissionLost();
      }
    };
    let watch = geolocation.watchPosition(deliver, deliver, FRESH);
    // Beside a running watch, Chrome answers a second request only at the next move.
    const askAgain = (): void => {
      geolocation.clearWatch(watch);
      watch = geolocation.watchPosition(deliver, deliver, FRESH);
    };
    const timer = setInterval(askAgain, ASK_AGAIN_EVERY);
    // A hidden page gets no fixes, so it catches up as it returns.
    document.addEventListener('visibilitychange', askAgain);
    return () => {
      watched = null;
      geolocation.clearWatch(watch);
      clearInterval(timer);
      document.removeEventListener('visibilitychange', askAgain);
    };
  },
  async current() {
    if (watched && Date.now() - watched.takenAt <= ASK_AGAIN_EVERY) return watched;
    if ((await permission()) !== 'granted') return null;
    const reading = await read({ ...FRESH, timeout: 10 * SECOND });
    return 'coords' in reading ? (restingFix(reading) ?? fixFrom(reading)) : null;
  },
};

async function permission(): Promise<Permission> {
  if (!isSecureContext) return 'unavailable';
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? answer : state;
}

type Reading = GeolocationPosition | GeolocationPositionError;

function read(options: PositionOptions): Promise<Reading> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(resolve, resolve, options),
  );
}

function isRefusal(reading: Reading): boolean {
  return 'code' in reading && reading.code === reading.PERMISSION_DENIED;
}

/**
 * Asked for a fresh position at rest, a browser may repeat its last one with the old timestamp.
 * That is its word that nothing has moved: enough for a rough time, never to depart or arrive on.
 * One from much earlier is a leftover, unless this page has been hearing it all along.
 */
function restingFix({ coords, timestamp }: GeolocationPosition): Fix | null {
  const now = Date.now();
  const heardAt = lastHeard?.timestamp === timestamp ? lastHeard.at : timestamp;
  if (now - heardAt > LEFTOVER_AFTER) return null;
  lastHeard = { timestamp, at: now };
  if (now - timestamp <= REPEATED_AFTER) return null;
  const { latitude, longitude } = coords;
  const accuracy = Math.max(coords.accuracy, REPEATED_ACCURACY);
  return fixFrom({ coords: { latitude, longitude, accuracy }, timestamp: now });
}
