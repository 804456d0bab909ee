import type { Clock, Instant } from '@meetup-eta/core';

/** A credential that is made once for all who need it, since the services limit renewals. */
export class ReusedToken {
  #current: { token: Promise<string>; renewAt: Instant } | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly lifetime: number,
    private readonly make: (signal: AbortSignal) => Promise<string>,
  ) {}

  get(signal: AbortSignal): Promise<string> {
    const now = this.clock.now();
    if (!this.#current || now >= this.#current.renewAt) {
      const token = this.make(signal);
      token.catch(() => this.discard(token));
      this.#current = { token, renewAt: now + this.lifetime };
    }
    return this.#current.token;
  }

  /** Takes what `get` returned, so that many refusals of one token lead to one renewal. */
  discard(token: Promise<string>): void {
    if (this.#current?.token === token) this.#current = undefined;
  }
}
