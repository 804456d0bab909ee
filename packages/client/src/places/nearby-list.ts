import type { Position } from '@meetup-eta/travel';
import {
  findNearby,
  inSlices,
  NEARBY_KINDS,
  type Nearby,
  type NearbyKind,
} from '@meetup-eta/travel/places';
import type { Client } from '../client';
import type { NearbyState } from './finder-state';
import type { PlaceLibrary } from './place-library';
import { suggestionOf } from './suggestion';

/** The Nearby tab. It sorts what is already on the device, and makes no request. */
export class NearbyList {
  state: NearbyState = { status: 'idle', kind: null, kinds: [], results: [] };
  #position: Position | null = null;
  #nearby: Nearby = new Map();
  /** Replaced by each new look, so that an overtaken one can tell. */
  #look = {};

  constructor(
    private readonly client: Pick<Client, 'locator' | 'permissions'>,
    private readonly library: PlaceLibrary,
    private readonly onChange: () => void,
  ) {}

  reset(): void {
    this.#look = {};
    this.#position = null;
    this.#nearby = new Map();
    this.#publish('idle', null);
  }

  async show(kind: NearbyKind | null): Promise<void> {
    const { locator, permissions } = this.client;
    const { status } = this.state;
    if (status === 'done' || status === 'locating') return this.#publish(status, kind);
    if (permissions.location !== 'granted') {
      const canAsk = permissions.location === 'undetermined';
      return this.#publish(canAsk ? 'needsPermission' : 'denied', kind);
    }
    this.#publish('locating', kind);
    const look = this.#look;
    const fix = await locator.current().catch(() => null);
    if (look !== this.#look) return;
    if (!fix) return this.#publish('noFix', this.state.kind);
    this.#position = fix.position;
    await this.lookAgain();
  }

  /** For when there are other places to sort. */
  async lookAgain(): Promise<void> {
    if (!this.#position || this.library.isLoading) return;
    const look = {};
    this.#look = look;
    const nearby = await inSlices(findNearby(this.library.indexes, this.#position));
    if (look !== this.#look) return;
    this.#nearby = nearby;
    this.#publish('done', this.state.kind);
  }

  #publish(status: NearbyState['status'], kind: NearbyKind | null): void {
    const kinds = NEARBY_KINDS.filter((each) => this.#nearby.has(each));
    const results = (this.#nearby.get(kind) ?? []).map(({ place, metresAway }, row) => ({
      ...suggestionOf(place, row),
      metresAway,
    }));
    this.state = { status, kind, kinds, results };
    this.onChange();
  }
}
