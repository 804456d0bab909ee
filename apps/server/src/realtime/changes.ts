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
    const news = withoutOwn(statuses, subscriber);
    const bytes = news === statuses ? shared : frameOf(turnover, news);
    if (bytes) subscriber.connection.sendWire(bytes);
  }
}

/** The same list, if none of it is the subscriber's own. */
function withoutOwn(statuses: StatusEvent[], subscriber: Subscriber): StatusEvent[] {
  let rest = statuses;
  for (const event of statuses) {
    const isOwn =
      event.origin === subscriber.connection.mark && event.row[0] === subscriber.profileId;
    if (isOwn) rest = without(rest, event);
  }
  return rest;
}

/** Apart, so that the loop above allocates nothing for the many who hear everything. */
function without(statuses: StatusEvent[], unwanted: StatusEvent): StatusEvent[] {
  return statuses.filter((each) => each !== unwanted);
}

function frameOf({ meetupId, joined, left }: Turnover, events: StatusEvent[]): Buffer | null {
  const statuses = events.length > 0 ? events.map(({ row }) => row) : undefined;
  if (!(joined || left || statuses)) return null;
  return toWire({ type: 'changes', meetupId, joined, left, statuses });
}
