import { DAY, HOUR, type MeetupId, type Notice, STALE_AFTER } from '@meetup-eta/core';
import { describeNotice, type LiveViewModel, words } from '@meetup-eta/wording';

export interface AlertMessage {
  kind: 'alert';
  notice: Notice;
  /** Goes only where it is encrypted for the device. */
  meetupName: string;
}

export interface LiveViewMessage {
  kind: 'live_view';
  event: 'start' | 'update' | 'end';
  model: LiveViewModel;
  /** An update that is more than a drifting time. iOS allows only so many of these an hour. */
  urgent?: boolean;
}

export type PushMessage = AlertMessage | LiveViewMessage;

export interface Alert {
  id: string;
  meetupId: MeetupId;
  title: string;
  body: string;
}

/** The alert in full, for a service that cannot read it. */
export function sealedAlert({ notice, meetupName }: AlertMessage): Alert {
  const { id, meetupId } = notice;
  return { id, meetupId, title: clip(meetupName), body: describeNotice(notice) };
}

/** The alert for a service that can read it: the catalogue's words and nothing that anyone typed. */
export function openAlert(notice: Notice): Alert {
  const nameless =
    'displayName' in notice ? { ...notice, displayName: words.alerts.someone } : notice;
  return sealedAlert({ kind: 'alert', notice: nameless, meetupName: words.alerts.anyMeetup });
}

/** The app's category for alerts that carry "I'm leaving". */
export function categoryOf({ kind }: Notice): string | undefined {
  return kind === 'went_live' ? 'leaving' : undefined;
}

/** Every service refuses more than 4 kB, and one character as people see it can take many bytes. */
export function clip(text: string): string {
  return [...text].slice(0, 300).join('');
}

/** How long a message is worth holding for a device that is off, or worth trying again. */
export function lifetimeOf(message: PushMessage): number {
  if (message.kind === 'live_view') {
    return { start: HOUR, update: STALE_AFTER, end: 8 * HOUR }[message.event];
  }
  const isOfTheMoment = ['went_live', 'cant_make_it'].includes(message.notice.kind);
  return isOfTheMoment ? 2 * HOUR : DAY;
}
