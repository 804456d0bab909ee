import { isOver, type Meetup } from '@meetup-eta/core';
import { type Formats, format, nameOf, words } from '@meetup-eta/wording';

/** A meetup without its people, as an invitation, a card or a header shows it. */
export interface PlanModel {
  name: string;
  place: string;
  /** Whether `name` is a title, so that the place needs a line of its own. */
  hasTitle: boolean;
  address: string | null;
  note: string | null;
  /** "Friday 8 January, 19:00" in the destination's zone. Null for a "Now" meetup that is on. */
  when: string | null;
  /** "20 March 02:30 your time", for whoever is in another zone. */
  whenForMe: string | null;
}

export function planModel(meetup: Meetup, formats: Formats): PlanModel {
  const { startsAt } = meetup;
  const there = { ...formats, timeZone: meetup.timeZone };
  const inWords = (zone: Formats): string =>
    words.time.dayAndTime(format('day', startsAt, zone), format('time', startsAt, zone));
  const isTimed = meetup.mode === 'scheduled' || isOver(meetup.state);
  const isElsewhere = isTimed && inWords(there) !== inWords(formats);
  return {
    name: nameOf(meetup),
    place: meetup.destName,
    hasTitle: meetup.title !== null,
    address: meetup.destAddress,
    note: meetup.note,
    when: isTimed ? inWords(there) : null,
    whenForMe: isElsewhere
      ? words.time.yours(format('date', startsAt, formats), format('time', startsAt, formats))
      : null,
  };
}
