import {
  aWeekAfter,
  DAY,
  HOUR,
  type Instant,
  LIVE_BEFORE_START,
  type Meetup,
  MINUTE,
} from '@meetup-eta/core';
import { nameOf, words } from '@meetup-eta/wording';
import type { Client } from '../client';

/** A meetup has no end of its own, and a calendar needs one. */
const LENGTH = 2 * HOUR;
const WEEKS_EXPORTED = 52;

export interface CalendarFile {
  name: string;
  mimeType: string;
  text: string;
}

/** Without a leave-by, the alarm rings as the meetup goes live. */
export async function calendarFileOf(client: Client, meetup: Meetup): Promise<CalendarFile> {
  const { default: ical } = await import('ical.js');
  const now = client.now();
  const name = nameOf(meetup);
  const link = client.server.linkTo(meetup.code);
  const leaveBy = client.leaveBy.of(meetup.id);
  const [alarmLead, alarmText] =
    leaveBy?.kind === 'known'
      ? [meetup.startsAt - leaveBy.at, words.meetup.calendarAlarm(name)]
      : [LIVE_BEFORE_START, words.meetup.calendarAlarmAtLive(name)];
  const alarm = [
    ['action', {}, 'text', 'DISPLAY'],
    ['description', {}, 'text', alarmText],
    ['trigger', {}, 'duration', `-PT${alarmLead / MINUTE}M`],
  ];
  const description = [meetup.note, words.meetup.calendarLink(link)].filter(Boolean).join('\n\n');

  const events = runsOf(meetup).map(({ startsAt, count }, index) => [
    'vevent',
    [
      ['uid', {}, 'text', index === 0 ? meetup.id : `${meetup.id}-${index}`],
      ['dtstamp', {}, 'date-time', inUtc(now)],
      // A later export must outrank an earlier one, or calendars keep the old time.
      ['sequence', {}, 'integer', Math.floor(now / MINUTE)],
      ['dtstart', {}, 'date-time', inUtc(startsAt)],
      ['dtend', {}, 'date-time', inUtc(startsAt + LENGTH)],
      ...(count > 1 ? [['rrule', {}, 'recur', { freq: 'WEEKLY', count }]] : []),
      ['summary', {}, 'text', name],
      ['location', {}, 'text', placeOf(meetup)],
      ['geo', {}, 'float', [meetup.destLat, meetup.destLon].map((each) => each.toFixed(6))],
      ['description', {}, 'text', description],
      ['url', {}, 'uri', link],
    ],
    [['valarm', alarm, []]],
  ]);
  const header = [
    ['version', {}, 'text', '2.0'],
    ['prodid', {}, 'text', `-//${words.common.appName}//EN`],
  ];
  // The library does not count the space that starts a folded line.
  ical.foldLength = 74;
  const text = ical.stringify(['vcalendar', header, events]);
  return { name: words.meetup.calendarFileName, mimeType: 'text/calendar', text };
}

/**
 * A weekly rule in UTC would slip by an hour when the clocks change. So a weekly plan is written as
 * one repeating event for each stretch between changes.
 */
function runsOf({
  startsAt,
  timeZone,
  repeatsWeekly,
}: Meetup): { startsAt: Instant; count: number }[] {
  let run = { startsAt, count: 1 };
  const runs = [run];
  for (let week = 1, at = startsAt; repeatsWeekly && week < WEEKS_EXPORTED; week++) {
    at = aWeekAfter(at, timeZone);
    if (at === run.startsAt + run.count * 7 * DAY) run.count++;
    else {
      run = { startsAt: at, count: 1 };
      runs.push(run);
    }
  }
  return runs;
}

function placeOf({ destName, destAddress }: Meetup): string {
  return [destName, destAddress].filter(Boolean).join(', ');
}

function inUtc(at: Instant): string {
  return new Date(at).toISOString().replace(/\.\d+/, '');
}
