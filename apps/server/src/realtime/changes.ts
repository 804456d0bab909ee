import type { Changes } from '@meetup-eta/core';
import type { StatusEvent } from '../db/events';
import type { Subscriber } from './snapshot';
import { toWire } from './wire';

/** Sends one frame to all who see the group, less the statuses that came from their own socket. */
export function sendChanges(audience: Subscriber[], base: Changes, statuses: StatusEvent[]): void {
  const frameWith = (events: StatusEvent[]): Buffer | null => {
    if (events.length > 0) return toWire({ ...base, statuses: events.map(({ row }) => row) });
    return base.joined || base.left ? toWire(base) : null;
  };
  const shared = frameWith(statuses);
  if (!shared) return;

  for (const { connection, profileId, seesGroup } of audience) {
    if (!seesGroup) continue;
    const isOwn = ({ origin, row }: StatusEvent): boolean =>
      origin === connection.mark && row[0] === profileId;
    const bytes = statuses.some(isOwn)
      ? frameWith(statuses.filter((each) => !isOwn(each)))
      : shared;
    if (bytes) connection.sendWire(bytes);
  }
}
