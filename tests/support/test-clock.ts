import type { Cancel, Clock, Instant } from '@meetup-eta/core';

/** A clock that moves only when a test moves it. */
export class TestClock implements Clock {
  #now: Instant;
  #timers = new Set<{ at: Instant; task: () => void }>();

  constructor(start: Instant | string = '2027-01-08T18:00:00Z') {
    this.#now = new Date(start).getTime();
  }

  now(): Instant {
    return this.#now;
  }

  after(delay: number, task: () => void): Cancel {
    const timer = { at: this.#now + Math.max(0, delay), task };
    this.#timers.add(timer);
    return () => this.#timers.delete(timer);
  }

  /**
   * Jumps ahead, then runs each timer that is due, as on a device that wakes from sleep.
   * To live through every beat on the way, advance in steps and wait between them.
   */
  advance(duration: number): void {
    this.#now += duration;
    const due = [...this.#timers].filter(({ at }) => at <= this.#now).sort((a, b) => a.at - b.at);
    for (const timer of due) if (this.#timers.delete(timer)) timer.task();
  }

  advanceTo(time: Instant | string): void {
    this.advance(new Date(time).getTime() - this.#now);
  }
}
