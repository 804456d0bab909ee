import type { Handler } from '../http/handler';

/** A push that is still queued goes with its notice. */
export const clearNotices: Handler<'clearNotices'> = async ({ storage }, { caller, body }) => {
  if (body.ids.length === 0) return;
  await storage.db
    .deleteFrom('inbox')
    .where('profileId', '=', caller)
    .where('id', 'in', body.ids)
    .execute();
};
