import type { Handler } from '../http/handler';
import { loadMeetups, meetupIdsOf } from '../meetups/load';
import { viewOf } from '../meetups/stored-meetup';
import { unreadNotices } from '../push/inbox';
import { profileOf } from './profiles';

export const getMe: Handler<'getMe'> = async ({ storage: { db }, clock }, { caller }) => {
  const meetups = await loadMeetups(db, await meetupIdsOf(db, caller));
  const now = clock.now();
  return {
    profile: await profileOf(db, caller),
    meetups: meetups.flatMap((meetup) => viewOf(meetup, caller, now) ?? []),
    notices: await unreadNotices(db, caller),
  };
};
