import { type Instant, MINUTE } from '@meetup-eta/core';
import { Refusal } from '../refusal';

/** A rate a minute on this server alone, for paths too hot to wait for a shared counter. */
export class LocalRate {
  readonly #counts = new Map<string, number>();
  #windowEnd: Instant = 0;

  constructor(private readonly allowance: number) {}

  spend(key: string, now: Instant): void {
    if (now >= this.#windowEnd) {
      this.#counts.clear();
      this.#windowEnd = now + MINUTE;
    }
    const count = (this.#counts.get(key) ?? 0) + 1;
    if (count > this.allowance) throw Refusal.rateLimited(this.#windowEnd - now);
    this.#counts.set(key, count);
  }
}
