import type { Alert, AlertResponse, Notifier, Permission, TimedAlert } from '@meetup-eta/client';
import type { Cancel, Clock } from '@meetup-eta/core';

/** A phone's notification centre. What is scheduled fires whether or not the app is running. */
export class SimulatedNotifier implements Notifier {
  state: Permission = 'granted';
  /** What its owner says when asked. */
  answer: Permission = 'granted';
  isExact = true;
  readonly shown: TimedAlert[] = [];
  pending: TimedAlert[] = [];
  #timers: Cancel[] = [];
  readonly #listeners = new Set<(response: AlertResponse) => void>();

  /** Set to undefined for a browser, which has none. */
  scheduler: Notifier['scheduler'] = {
    isExact: async () => this.isExact,
    schedule: async (alerts) => {
      for (const cancel of this.#timers) cancel();
      this.pending = alerts;
      this.#timers = alerts.map((alert) =>
        this.clock.after(alert.at - this.clock.now(), () => {
          this.pending = this.pending.filter((each) => each !== alert);
          this.shown.push(alert);
        }),
      );
    },
  };

  constructor(private readonly clock: Clock) {}

  async permission(): Promise<Permission> {
    return this.state;
  }

  async requestPermission(): Promise<Permission> {
    if (this.state === 'undetermined') this.state = this.answer;
    return this.state;
  }

  async show(alert: Alert): Promise<void> {
    this.shown.push({ ...alert, at: this.clock.now() });
  }

  onResponse(listener: (response: AlertResponse) => void): Cancel {
    this.#listeners.add(listener);
    return () => void this.#listeners.delete(listener);
  }

  tap({ meetupId }: Alert, { leaving = false } = {}): void {
    for (const listener of this.#listeners) listener({ meetupId, leaving });
  }
}
