import { hash } from 'node:crypto';
import { type Clock, SECOND } from '@meetup-eta/core';
import type { RateLimiterAbstract } from 'rate-limiter-flexible';
import type { Storage } from '../db/storage';
import { Refusal } from '../refusal';

/** Counts in fixed windows of the server's clock, across all servers. */
export class SharedRate {
  private constructor(
    private readonly counters: RateLimiterAbstract,
    private readonly clock: Clock,
    private readonly window: number,
  ) {}

  static async open(
    storage: Storage,
    clock: Clock,
    name: string,
    window: number,
  ): Promise<SharedRate> {
    return new SharedRate(await storage.counters(name, window / SECOND), clock, window);
  }

  /** Counts one more, and says how many that makes. */
  async add(key: string): Promise<number> {
    return (await this.counters.penalty(this.#inWindow(key))).consumedPoints;
  }

  async count(key: string): Promise<number> {
    return (await this.counters.get(this.#inWindow(key)))?.consumedPoints ?? 0;
  }

  async spend(key: string, allowance: number): Promise<void> {
    if ((await this.add(key)) > allowance) throw this.refusal();
  }

  refusal(): Refusal {
    return Refusal.rateLimited(this.window - (this.clock.now() % this.window));
  }

  #inWindow(key: string): string {
    return hash('sha1', `${key} ${Math.floor(this.clock.now() / this.window)}`, 'base64url');
  }
}
