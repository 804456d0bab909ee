import { type Client, createClient, type Ports } from '@meetup-eta/client';
import { type Clock, systemClock } from '@meetup-eta/core';
import type { Formats, LiveViewModel } from '@meetup-eta/wording';
import { SimulatedLocation } from './location';
import { SimulatedNetwork } from './network';
import { SimulatedNotifier } from './notifier';
import { SimulatedStorage } from './storage';

export interface DeviceOptions {
  clock?: Clock;
  /** Whether to keep every request and frame in `network.traffic`. */
  recordsTraffic?: boolean;
}

/** A phone with no screen, on which the real client runs: for the demo, tests and benchmarks. */
export class SimulatedDevice {
  readonly network: SimulatedNetwork;
  readonly location: SimulatedLocation;
  readonly notifier: SimulatedNotifier;
  readonly storage = new SimulatedStorage();
  readonly liveViews = new Map<string, LiveViewModel>();
  /** Null makes the bundled file fail to load. */
  places: unknown[] | null = [];
  #formats: Formats = { locale: 'en-GB', timeZone: 'UTC' };
  #isInForeground = true;
  readonly #clock: Clock;
  readonly #listeners = new Set<() => void>();

  constructor({ clock = systemClock, recordsTraffic = false }: DeviceOptions = {}) {
    this.#clock = clock;
    this.network = new SimulatedNetwork(recordsTraffic);
    this.location = new SimulatedLocation(clock);
    this.notifier = new SimulatedNotifier(clock);
  }

  launch(serverUrl: string): Promise<Client> {
    return createClient({ serverUrl, ports: this.#ports() });
  }

  setOnline(isOnline: boolean): void {
    this.network.isOnline = isOnline;
    if (!isOnline) this.network.cutSockets();
    this.#changed();
  }

  setForeground(isInForeground: boolean): void {
    this.#isInForeground = isInForeground;
    this.#changed();
  }

  setFormats(formats: Partial<Formats>): void {
    this.#formats = { ...this.#formats, ...formats };
    this.#changed();
  }

  #changed(): void {
    for (const listener of [...this.#listeners]) listener();
  }

  #ports(): Ports {
    return {
      ...this.storage.ports,
      clock: this.#clock,
      network: this.network,
      location: this.location,
      notifier: this.notifier,
      device: {
        isOnline: () => this.network.isOnline,
        isInForeground: () => this.#isInForeground,
        formats: () => this.#formats,
        onChange: (listener) => {
          this.#listeners.add(listener);
          return () => void this.#listeners.delete(listener);
        },
      },
      liveView: {
        showing: async () => [...this.liveViews.keys()],
        start: async (model) => {
          if (this.#isInForeground) this.liveViews.set(model.meetupId, model);
          return this.#isInForeground;
        },
        update: async (model) => void this.liveViews.set(model.meetupId, model),
        end: async (meetupId) => void this.liveViews.delete(meetupId),
      },
      loadBundledPlaces: async () =>
        this.places ? JSON.stringify(this.places) : Promise.reject(new Error('No places file')),
    };
  }
}
