import type { Handler } from '../http/handler';
import { loadMeetup } from '../meetups/load';
import { requireView } from '../meetups/stored-meetup';
import { Refusal } from '../refusal';

export const getField: Handler<'getField'> = async ({ storage, clock }, { caller, params }) => {
  const { meetup } = requireView(await loadMeetup(storage.db, params.id), caller, clock.now());
  if (meetup.endedAt !== null) throw new Refusal('ended');
  const field = await storage.db
    .selectFrom('fields')
    .select('bytes')
    .where('meetupId', '=', meetup.id)
    .executeTakeFirst();
  if (!field?.bytes) throw new Refusal('not_found', 'This meetup has no travel-time field.');
  return { bytes: field.bytes };
};
