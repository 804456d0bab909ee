// One phone for each Jest test file. Its parts stand in for Swift and Kotlin, as read from the
// libraries' sources; Expo's JavaScript and the app's adapters run as they are.
import { gps } from './gps';
import { lockScreen } from './lock-screen';
import { notifications } from './notifications';
import { storage } from './storage';
import { system } from './system';

export { gps, lockScreen, notifications, storage, system };

/** Back to a fresh install, but for downloads and the chosen server. */
export function resetPhone() {
  for (const part of [gps, lockScreen, notifications, storage, system]) part.reset();
}
