import type { Notice } from '@meetup-eta/core';
import { nameOf, words } from '@meetup-eta/wording';
import type { Context } from '../context';
import { viewOf } from '../meetups/stored-meetup';
import type { Delivery, Errand, MeetupSource } from './delivery';
import { type AlertMessage, lifetimeOf } from './services';

/** An alert is sent while it is still true and still unread. */
export async function alertErrand(
  { storage, clock }: Context,
  { noticeId, meetupId, profileId }: Delivery,
  meetups: MeetupSource,
): Promise<Errand> {
  const row = await storage.db
    .selectFrom('inbox')
    .select('notice')
    .where('id', '=', noticeId)
    .executeTakeFirst();
  const meetup = await meetups(meetupId);
  if (!row || !meetup) return { afterwards: 'done' };

  const now = clock.now();
  const notice: Notice = JSON.parse(row.notice);
  const view = viewOf(meetup, profileId, now);
  const meetupName = view ? nameOf(view.meetup) : words.alerts.anyMeetup;
  const message: AlertMessage = { kind: 'alert', notice, meetupName };
  const isOvertaken = notice.kind === 'went_live' && view?.meetup.state !== 'live';
  const isTooOld = now > notice.createdAt + lifetimeOf(message);
  return { message: isOvertaken || isTooOld ? undefined : message, afterwards: 'done' };
}
