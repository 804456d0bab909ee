import type { Device } from '@meetup-eta/client';
import type { Formats } from '@meetup-eta/wording';
import { getCalendars, getLocales } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

// Connected is enough: a server on the local network needs no internet.
let isConnected = true;
let formats = readFormats();

export const device: Device = {
  isOnline: () => isConnected,
  isInForeground: () => AppState.currentState === 'active',
  formats: () => formats,
  onChange(listener) {
    const subscriptions = [
      addNetworkStateListener((network) => {
        isConnected = network.isConnected ?? true;
        changed();
      }),
      AppState.addEventListener('change', changed),
    ];
    // The zone changes in Settings or with the mobile network, so these two events cover it.
    function changed(): void {
      formats = readFormats();
      listener();
    }
    return () => {
      for (const subscription of subscriptions) subscription.remove();
    };
  },
};

function readFormats(): Formats {
  const [{ languageTag }] = getLocales();
  const [{ timeZone, uses24hourClock }] = getCalendars();
  return {
    locale: languageTag,
    timeZone: timeZone ?? 'UTC',
    hour12: uses24hourClock === null ? undefined : !uses24hourClock,
  };
}
