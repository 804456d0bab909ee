import { type Fix, fixFrom, type LocationSource, type Permission } from '@meetup-eta/client';
import { type Cancel, type Clock, SECOND } from '@meetup-eta/core';

const REPEAT_AT_REST = 30 * SECOND;

export interface Spot {
  lat: number;
  lon: number;
  /** In metres. */
  accuracy?: number;
}

/** A receiver that is wherever it is put. */
export class SimulatedLocation implements LocationSource {
  state: Permission = 'granted';
  /** What its owner says when asked. */
  answer: Permission = 'granted';
  readonly watchers = new Set<(fix: Fix) => void>();
  #spot: Spot | null = null;

  constructor(private readonly clock: Clock) {}

  /** Null loses the signal. */
  moveTo(spot: Spot | null): void {
    this.#spot = spot;
    if (spot) this.deliver(spot);
  }

  /** One fix, perhaps an old or a wrong one, without moving. */
  deliver(spot: Spot, age = 0): void {
    for (const watcher of [...this.watchers]) watcher(this.#fixAt(spot, age));
  }

  async permission(): Promise<Permission> {
    return this.state;
  }

  async requestPermission(): Promise<Permission> {
    if (this.state === 'undetermined') this.state = this.answer;
    return this.state;
  }

  async current(): Promise<Fix | null> {
    return this.#spot && this.#fixAt(this.#spot);
  }

  watch(onFix: (fix: Fix) => void): Cancel {
    let cancel: Cancel | undefined;
    const repeat = (): void => {
      if (!this.watchers.has(onFix)) return;
      cancel = this.clock.after(REPEAT_AT_REST, repeat);
      if (this.#spot) onFix(this.#fixAt(this.#spot));
    };
    this.watchers.add(onFix);
    void Promise.resolve().then(repeat);
    return () => {
      this.watchers.delete(onFix);
      cancel?.();
    };
  }

  #fixAt({ lat, lon, accuracy = 10 }: Spot, age = 0): Fix {
    const coords = { latitude: lat, longitude: lon, accuracy };
    return fixFrom({ coords, timestamp: this.clock.now() - age });
  }
}
