import { type Destination, type Instant, problemWithStart } from '@meetup-eta/core';
import lookUpZone from '@photostructure/tz-lookup';
import { Refusal } from '../refusal';

export function requireValidStart(startsAt: Instant, now: Instant): void {
  const problem = problemWithStart(startsAt, now);
  if (problem) throw new Refusal(problem);
}

export function zoneAt({ lat, lon }: Destination): string {
  return lookUpZone(lat, lon);
}
