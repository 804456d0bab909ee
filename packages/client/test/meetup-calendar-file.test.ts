import ical from 'ical.js';
import { expect, it } from 'vitest';
import { gather } from '../../../tests/support/gather';
import { minutesAway } from '../../../tests/support/places';
import { startWorld } from '../../../tests/support/start-world';
import { calendarFileOf } from '../src/meetup-models';

async function exported({ now, at, startsAt, ...plan }) {
  const world = await startWorld({ now });
  const mara = await world.addPerson('Mara', { at });
  const { id, code } = await gather(world, [mara], { ...plan, startsAt: Date.parse(startsAt) });
  const { text } = await calendarFileOf(mara.client, mara.client.meetups.get(id).meetup);
  const events = new ical.Component(ical.parse(text)).getAllSubcomponents('vevent');
  return {
    text,
    lines: text.split('\r\n'),
    events: events.map((each) => new ical.Event(each)),
    link: `${world.url}/join/${code}`,
  };
}

it('starts in UTC, with the link and an alarm at leave-by', async () => {
  const { lines, link } = await exported({
    now: '2027-07-01T12:00Z',
    at: minutesAway(25),
    startsAt: '2027-07-10T18:00-04:00',
    timeZone: 'America/New_York',
  });
  expect(lines).toEqual(
    expect.arrayContaining([
      'DTSTART:20270710T220000Z',
      'TRIGGER:-PT30M',
      `URL:${link}`,
      'GEO:44.102100;-70.214300',
    ]),
  );
  expect(lines.filter((line) => line.startsWith('RRULE'))).toEqual([]);
});

it('rings as the plan goes live when there is no leave-by', async () => {
  const { lines } = await exported({ startsAt: '2027-01-10T19:00Z', title: 'Noodles' });
  expect(lines).toEqual(
    expect.arrayContaining(['TRIGGER:-PT60M', 'DESCRIPTION:Noodles starts in an hour']),
  );
});

it("keeps people's text as text, on lines of at most 75 bytes", async () => {
  const title = 'A; B, C\\n END:VEVENT';
  const note = `BEGIN:VALARM ${'👨‍👩‍👧‍👦側門 '.repeat(30)}end`;
  const { events, lines, link } = await exported({ startsAt: '2027-01-10T19:00Z', title, note });
  expect(lines).toContain('SUMMARY:A\\; B\\, C\\\\n END:VEVENT');
  expect(events.map(({ summary, description }) => [summary, description])).toEqual([
    [title, `${note}\n\nSee when everyone arrives: ${link}`],
  ]);
  expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBe(75);
  expect(lines.every((line) => line.isWellFormed())).toBe(true);
});

it('keeps a weekly plan at its local time across clock changes', async () => {
  const { events } = await exported({
    now: '2027-03-20T12:00Z',
    startsAt: '2027-03-23T19:00Z',
    timeZone: 'Europe/London',
    repeatsWeekly: true,
  });
  const starts = events.flatMap((event) => {
    const weeks = event.iterator();
    return Array.from({ length: 60 }, () => weeks.next()?.toJSDate() ?? []).flat();
  });
  const inLondon = new Intl.DateTimeFormat('en-GB', {
    timeZone: 'Europe/London',
    weekday: 'short',
    hour: 'numeric',
    minute: 'numeric',
  });
  expect(starts[1].toISOString()).toBe('2027-03-30T18:00:00.000Z');
  expect(new Set(starts.map(Number)).size).toBe(52);
  expect(new Set(starts.map(inLondon.format))).toEqual(new Set(['Tue 19:00']));
  expect(new Set(events.map(({ uid }) => uid)).size).toBe(3);
});
