import { DAY, type Instant, isExpected, type LiveStatus } from '@meetup-eta/core';
import { Refusal } from '../refusal';

/** Far beyond any journey, and well within what every member's app can show. */
const PLAUSIBLE = 365 * DAY;

/** A status as it is stored: observed no later than now, and with a time only if still expected. */
export function asStored({ status, etaAt, updatedAt }: LiveStatus, now: Instant): LiveStatus {
  if (etaAt !== null && Math.abs(etaAt - now) > PLAUSIBLE) {
    throw new Refusal('invalid_request', 'etaAt: must be within a year of now');
  }
  return {
    status,
    etaAt: isExpected(status) ? etaAt : null,
    updatedAt: Math.min(Math.max(updatedAt, now - PLAUSIBLE), now),
  };
}

/** What is still true of a status once the destination has moved. */
export function afterMove({ status, updatedAt }: LiveStatus): LiveStatus {
  return { status: status === 'arrived' ? 'waiting' : status, etaAt: null, updatedAt };
}
