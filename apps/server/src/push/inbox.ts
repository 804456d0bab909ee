import type { Notice, ProfileId } from '@meetup-eta/core';
import { chunksOf } from '../db/chunks';
import type { Database } from '../db/tables';
import type { PushSender } from './push-sender';

const MAX_UNREAD = 100;

/** Keeps each notice until an app has shown it, and hands it to any socket that is open. */
export const inbox: PushSender = {
  async send({ db, events }, letters) {
    const rows = letters.map(({ to, notice, about }) => ({
      id: notice.id,
      profileId: to,
      meetupId: notice.meetupId,
      aboutId: about,
      notice: JSON.stringify(notice),
      createdAt: notice.createdAt,
      pushes: 0,
    }));
    for (const chunk of chunksOf(rows)) await db.insertInto('inbox').values(chunk).execute();
    for (const { to, notice } of letters) events.push({ type: 'notice', profileId: to, notice });
  },
};

/** The latest that no push service has taken, oldest first. */
export async function unreadNotices(db: Database, profileId: ProfileId): Promise<Notice[]> {
  const rows = await db
    .selectFrom('inbox')
    .select('notice')
    .where('profileId', '=', profileId)
    .where('pushes', '=', 0)
    .orderBy('createdAt', 'desc')
    .limit(MAX_UNREAD)
    .execute();
  return rows.reverse().map(({ notice }) => JSON.parse(notice));
}
