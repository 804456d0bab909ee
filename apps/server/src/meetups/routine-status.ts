import type { Instant, MeetupId, ProfileId, Status } from '@meetup-eta/core';
import { prepared } from '../db/prepared';
import type { Database } from '../db/tables';
import type { StatusWrite } from './store-statuses';

const updateIfRoutine = prepared(
  (
    db,
    meetupId: MeetupId,
    profileId: ProfileId,
    status: Status,
    etaAt: Instant | null,
    updatedAt: Instant,
    now: Instant,
  ) =>
    db
      .updateTable('live_status')
      .set({ status, etaAt, updatedAt, fromDevice: 1 })
      .where('meetupId', '=', meetupId)
      .where('profileId', '=', profileId)
      .where('updatedAt', '<=', updatedAt)
      .where('status', '!=', 'arrived')
      .where(({ exists, selectFrom }) =>
        exists(
          selectFrom('meetups')
            .select('id')
            .whereRef('id', '=', 'live_status.meetupId')
            .where('expiresAt', '>', now)
            .where('movedAt', '<=', updatedAt),
        ),
      ),
);

/**
 * Stores a status that can change nothing but its own row, which nearly all do: from a participant
 * of a running meetup, in order, and neither an arrival nor its undoing. False for any other.
 */
export async function storeRoutineStatus(
  db: Database,
  { meetupId, profileId, status: { status, etaAt, updatedAt } }: StatusWrite,
  now: Instant,
): Promise<boolean> {
  if (status === 'arrived') return false;
  const result = await updateIfRoutine(db, meetupId, profileId, status, etaAt, updatedAt, now);
  return result.numAffectedRows === 1n;
}
