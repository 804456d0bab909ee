import { type Instant, isTemporaryStatus, SECOND } from '@meetup-eta/core';

/** What became of a push. `reason` holds no address or token, so it may be logged. */
export type PushOutcome =
  | { kind: 'sent' }
  /** `after` is the shortest wait that the service allows, in milliseconds. */
  | { kind: 'retry'; after: number; reason: string }
  /** The address is dead: forget it, and all that is queued for it. */
  | { kind: 'drop_target'; reason: string }
  /** This message cannot be sent, but the address may still be good. */
  | { kind: 'give_up'; reason: string };

/** Google's floor for any retry, and a fair one for the others. */
export const SHORTEST_WAIT = 10 * SECOND;

/** For a 429 that names no time. */
export const THROTTLED_WAIT = 60 * SECOND;

/** The general HTTP rule: 408, 429 and 5xx are worth another try, when `Retry-After` says. */
export function outcomeOfRefusal(response: Response, reason: string, now: Instant): PushOutcome {
  if (!isTemporaryStatus(response.status)) return { kind: 'give_up', reason };
  const header = response.headers.get('retry-after') ?? '';
  const asked = /^\d+$/.test(header) ? Number(header) * SECOND : Date.parse(header) - now;
  const unasked = response.status === 429 ? THROTTLED_WAIT : SHORTEST_WAIT;
  const after = Number.isNaN(asked) ? unasked : Math.max(asked, SHORTEST_WAIT);
  return { kind: 'retry', after, reason };
}
