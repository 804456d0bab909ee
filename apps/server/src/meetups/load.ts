import type { MeetupId, ProfileId } from '@meetup-eta/core';
import type { Database } from '../db/tables';
import { recordOf } from './record-row';
import type { StoredMeetup } from './stored-meetup';

export async function loadMeetup(db: Database, id: MeetupId): Promise<StoredMeetup | undefined> {
  const [meetup] = await loadMeetups(db, [id]);
  return meetup;
}

export async function loadMeetups(db: Database, ids: MeetupId[]): Promise<StoredMeetup[]> {
  if (ids.length === 0) return [];
  const rows = await db.selectFrom('meetups').selectAll().where('id', 'in', ids).execute();
  const memberRows = await db
    .selectFrom('memberships as m')
    .innerJoin('profiles', 'profiles.id', 'm.profileId')
    .leftJoin('live_status as s', (join) =>
      join.onRef('s.meetupId', '=', 'm.meetupId').onRef('s.profileId', '=', 'm.profileId'),
    )
    .selectAll('m')
    .select(['displayName', 'avatarId', 'status', 'etaAt', 'updatedAt', 'fromDevice'])
    .where('m.meetupId', 'in', ids)
    .orderBy('turn')
    .execute();

  const meetups = new Map<MeetupId, StoredMeetup>(
    rows.map((row) => [row.id, { record: recordOf(row), members: [] }]),
  );
  for (const { meetupId, status, etaAt, updatedAt, fromDevice, ...member } of memberRows) {
    const live = status && {
      status,
      etaAt,
      updatedAt: updatedAt ?? 0,
      fromDevice: fromDevice ?? 0,
    };
    meetups.get(meetupId)?.members.push({ ...member, live });
  }
  return [...meetups.values()];
}

export async function meetupIdsOf(db: Database, profileId: ProfileId): Promise<MeetupId[]> {
  const rows = await db
    .selectFrom('memberships')
    .select('meetupId')
    .where('profileId', '=', profileId)
    .execute();
  return rows.map(({ meetupId }) => meetupId);
}
