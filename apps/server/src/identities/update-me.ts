import type { Handler } from '../http/handler';

export const updateMe: Handler<'updateMe'> = async ({ storage }, { caller, body }) => {
  if (Object.keys(body).length === 0) return;
  await storage.transaction(async ({ db, events }) => {
    await db.updateTable('profiles').set(body).where('id', '=', caller).execute();
    const joined = await db
      .selectFrom('memberships')
      .select('meetupId')
      .where('profileId', '=', caller)
      .where('joinedLiveAt', 'is not', null)
      .execute();
    for (const { meetupId } of joined) events.push({ type: 'meetup', meetupId, touched: [caller] });
  });
};
