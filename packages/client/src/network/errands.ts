import type { Cancel, Clock, Instant } from '@meetup-eta/core';
import { isFailure } from '../failure';
import { report } from '../runtime/report';
import { backoffDelay } from './backoff';

interface Errand {
  task(): Promise<void>;
  failures: number;
  /** Whether it was asked for again while under way. */
  runsAgain: boolean;
  waiting: { cancel: Cancel; notBefore: Instant } | null;
}

/** Background calls, each retried with back-off until it succeeds or is refused for good. */
export class Errands {
  readonly #errands = new Map<string, Errand>();
  #isStopped = false;

  constructor(private readonly clock: Clock) {}

  /** Starts the task unless one of that name is under way or waiting to retry. */
  ensure(name: string, task: () => Promise<void>): void {
    if (this.#isStopped || this.#errands.has(name)) return;
    const errand: Errand = { task, failures: 0, runsAgain: false, waiting: null };
    this.#errands.set(name, errand);
    void this.#attempt(name, errand);
  }

  /** Runs the task as soon as it can, in place of an earlier one of that name. */
  run(name: string, task: () => Promise<void>): void {
    const errand = this.#errands.get(name);
    if (!errand) {
      this.ensure(name, task);
      return;
    }
    errand.task = task;
    errand.runsAgain = true;
    this.#hurry(name, errand);
  }

  /** Ends every wait, for when the connection is back. */
  hurryAll(): void {
    for (const [name, errand] of [...this.#errands]) this.#hurry(name, errand);
  }

  cancelAll(): void {
    for (const errand of this.#errands.values()) errand.waiting?.cancel();
    this.#errands.clear();
  }

  stop(): void {
    this.#isStopped = true;
    this.cancelAll();
  }

  #hurry(name: string, errand: Errand): void {
    if (!errand.waiting || errand.waiting.notBefore > this.clock.now()) return;
    errand.waiting.cancel();
    void this.#attempt(name, errand);
  }

  async #attempt(name: string, errand: Errand): Promise<void> {
    errand.waiting = null;
    errand.runsAgain = false;
    const outcome: unknown = await errand.task().catch((error: unknown) => error);
    if (this.#errands.get(name) !== errand) return;

    if (isFailure(outcome) && outcome.isTemporary) {
      const delay = outcome.retryAfter + backoffDelay(errand.failures++);
      errand.waiting = {
        cancel: this.clock.after(delay, () => void this.#attempt(name, errand)),
        notBefore: outcome.retryAfter && this.clock.now() + outcome.retryAfter,
      };
      return;
    }
    if (outcome !== undefined && !isFailure(outcome)) report(outcome);
    this.#errands.delete(name);
    if (errand.runsAgain) this.ensure(name, errand.task);
  }
}
