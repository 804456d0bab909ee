import {
  destinationOf,
  type EditedPart,
  type Instant,
  isSamePlace,
  LIVE_BEFORE_START,
  type MeetupRecord,
} from '@meetup-eta/core';
import type { Handler } from '../http/handler';
import { changeAsHost } from './change';
import { type Change, tell } from './draft';
import { goLive, returnToScheduled } from './lifecycle';
import { requireValidStart, zoneAt } from './plan-rules';
import { afterMove } from './status-rules';

const FIELDS_OF: Record<EditedPart, (keyof MeetupRecord)[]> = {
  destination: ['destName', 'destAddress', 'destLat', 'destLon'],
  time: ['startsAt'],
  title: ['title'],
  note: ['note'],
};

export const editMeetup: Handler<'editMeetup'> = async (context, call) => {
  await context.limits.plan(call.caller);
  const view = await changeAsHost(context, call, (change) => {
    const { record } = change;
    const old = { ...record };
    Object.assign(record, call.body);

    const parts = (Object.keys(FIELDS_OF) as EditedPart[]).filter((part) =>
      FIELDS_OF[part].some((field) => record[field] !== old[field]),
    );
    if (parts.length > 0) tell(change, change.members, { kind: 'edited', parts });
    if (!isSamePlace({ lat: record.anchorLat, lon: record.anchorLon }, destinationOf(record))) {
      record.timeZone = call.body.timeZone ?? zoneAt(destinationOf(record));
      resetArrivals(change);
    }
    if (parts.includes('time')) moveStart(change, record.startsAt);
  });
  context.fields.wake();
  return view;
};

function resetArrivals({ record, members, now }: Change): void {
  record.anchorLat = record.destLat;
  record.anchorLon = record.destLon;
  record.movedAt = now;
  for (const member of members) {
    const { live } = member;
    if (!live || (live.status !== 'arrived' && live.etaAt === null)) continue;
    member.live = { ...afterMove(live), updatedAt: now, fromDevice: 0 };
  }
}

function moveStart(change: Change, startsAt: Instant): void {
  const { record, now } = change;
  requireValidStart(startsAt, now);
  record.mode = 'scheduled';
  record.extension = 0;
  if (startsAt > now + LIVE_BEFORE_START) returnToScheduled(change);
  else if (record.liveAt === null) goLive(change, now);
}
