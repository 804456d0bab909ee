import type { Changes } from '@meetup-eta/core';
import type { StatusEvent } from '../db/events';
import type { Subscriber } from './snapshot';
import { toWire } from './wire';

type Turnover = Pick<Changes, 'meetupId' | 'joined' | 'left'>;

/** Sends one frame to all who see the group, less the statuses that came from their own socket. */
export function sendChanges(
  audience: Subscriber[],
  turnover: Turnover,
  statuses: StatusEvent[],
): void {
  const shared = frameOf(turnover, statuses);
  if (!shared) return;
  for (const subscriber of audience) {
    if (!subscriber.seesGroup) continue;
    const isOwn = ({ origin, row }: StatusEvent): boolean =>
      origin === subscriber.connection.mark && row[0] === subscriber.profileId;
    const bytes = statuses.some(isOwn)
      ? frameOf(
          turnover,
          statuses.filter((each) => !isOwn(each)),
        )
      : shared;
    if (bytes) subscriber.connection.sendWire(bytes);
  }
}

function frameOf({ meetupId, joined, left }: Turnover, events: StatusEvent[]): Buffer | null {
  const statuses = events.length > 0 ? events.map(({ row }) => row) : undefined;
  if (!(joined || left || statuses)) return null;
  return toWire({ type: 'changes', meetupId, joined, left, statuses });
}
