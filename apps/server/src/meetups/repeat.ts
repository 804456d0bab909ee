import { randomUUID } from 'node:crypto';
import { aWeekAfter, EXPIRY_AFTER_START, type MeetupId } from '@meetup-eta/core';
import { passCode } from './codes';
import { beginMeetup, type Change, tell } from './draft';
import { newRecord } from './new-record';
import { save } from './save';

const MAX_IDLE_WEEKS = 4;

/** Makes next week's meetup, with the same code and members. False if the series has lapsed. */
export async function repeatNextWeek(ended: Change): Promise<boolean> {
  const { record, members, tx, now } = ended;
  const wasJoined = members.some(({ joinedLiveAt }) => joinedLiveAt !== null);
  let idleWeeks = wasJoined ? 0 : record.idleWeeks + 1;
  let startsAt = aWeekAfter(record.startsAt, record.timeZone);
  // Weeks that went by while no server ran are weeks that nobody joined.
  for (; startsAt + EXPIRY_AFTER_START <= now; idleWeeks++) {
    startsAt = aWeekAfter(startsAt, record.timeZone);
  }
  if (idleWeeks >= MAX_IDLE_WEEKS) return false;

  const id = randomUUID() as MeetupId;
  const next = beginMeetup(
    ended,
    {
      record: { ...newRecord({ ...record, id, mode: 'scheduled', startsAt }, now), idleWeeks },
      members: members.map((member) => ({ ...member, joinedLiveAt: null, live: null })),
    },
    ended.actor,
  );
  tell(next, next.members, { kind: 'repeated' });
  await save(next);
  await passCode(tx.db, record.code, id);
  await tx.db
    .insertInto('removals')
    .columns(['meetupId', 'profileId'])
    .expression((query) =>
      query
        .selectFrom('removals')
        .select([query.val(id).as('meetupId'), 'profileId'])
        .where('meetupId', '=', record.id),
    )
    .execute();
  return true;
}
