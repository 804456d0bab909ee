import type { Meetup } from '@meetup-eta/core';
import { words } from '@meetup-eta/wording';
import type { Client } from '../client';

/** What keeps this device from working out a time, and the one thing that would help. */
export interface Hindrance {
  title: string;
  message: string;
  remedy: 'accept' | 'allow_location' | 'settings' | 'give_time' | 'give_minutes' | 'retry';
}

const { hindrance } = words;

export function hindranceToSharing(client: Client, meetup: Meetup): Hindrance | null {
  switch (client.sharing.sourceOf(meetup.id)) {
    case 'awaits_consent':
      return askingConsent(client, meetup);
    case 'no_location':
      return withoutLocation(client, 'give_time');
    case 'too_far':
      return { ...hindrance.tooFar, remedy: 'give_time' };
    case 'transit':
      return { ...hindrance.transit, remedy: 'give_minutes' };
    default:
      return null;
  }
}

/** `byHand` is the way on where no permission can be had. */
export function withoutLocation(client: Client, byHand: Hindrance['remedy']): Hindrance {
  switch (client.permissions.location) {
    case 'denied':
      return { ...hindrance.denied, remedy: 'settings' };
    case 'unavailable':
      return { ...hindrance.insecure, remedy: byHand };
    default:
      return { ...hindrance.ask, remedy: 'allow_location' };
  }
}

function askingConsent(client: Client, meetup: Meetup): Hindrance | null {
  const change = client.trips.awaitsConsent(meetup);
  if (!change) return null;
  const message =
    change === 'widened'
      ? hindrance.widened.message(meetup.arrivalRadius)
      : hindrance[change].message(meetup.destName);
  return { title: hindrance[change].title, message, remedy: 'accept' };
}
