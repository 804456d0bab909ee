import { type Fix, fixFrom, type LocationSource, type Permission } from '@meetup-eta/client';
import { HOUR, SECOND } from '@meetup-eta/core';

/** Browsers report moves only, and a trip also needs to hear that the device is at rest. */
const ASK_AGAIN_EVERY = 30 * SECOND;
const FRESH = { enableHighAccuracy: true, maximumAge: 0 };
const REPEATED_FOR_AT_MOST = HOUR;

/** Safari reports "prompt" whatever was answered, so the answer is kept for this visit. */
let answer: Permission = 'undetermined';
let watched: Fix | null = null;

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
        watched = seal(reading);
        onFix(watched);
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
    return 'coords' in reading ? seal(reading) : null;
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
 * Asked for a fresh position at rest, Chrome repeats the last one with its old timestamp, so that
 * answer counts as current. One from much earlier is a leftover, and keeps its age.
 */
function seal({ coords, timestamp }: GeolocationPosition): Fix {
  const now = Date.now();
  return fixFrom({ coords, timestamp: now - timestamp < REPEATED_FOR_AT_MOST ? now : timestamp });
}
