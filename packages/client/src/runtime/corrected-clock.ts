import { type Cancel, type Clock, type Instant, SECOND } from '@meetup-eta/core';
import type { Preferences } from '../storage/preferences';

/** Differences below this are the network's delay, not a wrong clock. */
const TOLERANCE = 2 * SECOND;

interface Timer {
  dueAt: Instant;
  fire(): void;
  cancel: Cancel;
}

/** The server's time, kept by the device's clock. */
export class CorrectedClock implements Clock {
  readonly #timers = new Set<Timer>();
  #isStopped = false;

  constructor(
    private readonly device: Clock,
    private readonly preferences: Preferences,
  ) {}

  now(): Instant {
    return this.device.now() + this.preferences.current.clockOffset;
  }

  toDeviceTime(instant: Instant): Instant {
    return instant - this.preferences.current.clockOffset;
  }

  /** The server read `serverNow` at some point between `askedAt`, by the device's clock, and now. */
  correct(serverNow: Instant, askedAt: Instant): void {
    const { clockOffset } = this.preferences.current;
    const least = serverNow - this.device.now();
    const most = serverNow - askedAt;
    // A slow answer allows a wide range of offsets, and must not displace one that is within it.
    if (clockOffset >= least - TOLERANCE && clockOffset <= most + TOLERANCE) return;
    this.preferences.update({ clockOffset: least });
  }

  after(delay: number, task: () => void): Cancel {
    if (this.#isStopped) return () => {};
    const forget = (): boolean => {
      timer.cancel();
      return this.#timers.delete(timer);
    };
    const fire = (): void => {
      if (forget()) task();
    };
    const timer = {
      dueAt: this.device.now() + delay,
      fire,
      cancel: this.device.after(delay, fire),
    };
    this.#timers.add(timer);
    return forget;
  }

  /** Android stops timers in the background, so each fix runs those that are overdue. */
  catchUp(): void {
    const now = this.device.now();
    for (const timer of [...this.#timers]) if (timer.dueAt <= now) timer.fire();
  }

  stop(): void {
    this.#isStopped = true;
    for (const timer of this.#timers) timer.cancel();
    this.#timers.clear();
  }
}

/** Runs a task every `interval` until cancelled. */
export function repeat(clock: Clock, interval: number, task: () => void): Cancel {
  const run = (): void => {
    cancel = clock.after(interval, run);
    task();
  };
  let cancel = clock.after(interval, run);
  return () => cancel();
}
