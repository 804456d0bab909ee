import type { Handler } from '../http/handler';
import { loadMeetup } from './load';
import { requireView } from './stored-meetup';

export const getMeetup: Handler<'getMeetup'> = async ({ storage, clock }, { caller, params }) =>
  requireView(await loadMeetup(storage.db, params.id), caller, clock.now());
