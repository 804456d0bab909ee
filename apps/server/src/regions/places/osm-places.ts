import { setImmediate } from 'node:timers/promises';
import { type Destination, tidyText } from '@meetup-eta/core';
import { addressLine, kindOf, type Place, streetAddress } from '@meetup-eta/travel/places';
import type { Extraction } from './extraction';
import { type Feature, FeatureStore } from './feature-store';
import { describe, doorOf, obscurityOf } from './osm-tags';
import type { Tags } from './pbf-blocks';
import type { PlaceSpool } from './place-spool';
import { spotOf, toMetres } from './spots';
import { Streets } from './streets';
import { countrysideAt, DISTRICT_RADIUS, TOWN_RADIUS, type Town, Towns } from './towns';

/** Reading the file takes about this share of the time. */
const READING = 0.6;
const FEATURES_PER_REPORT = 5000;

export async function spoolOsmPlaces(
  { source, regionName, shapes, onProgress }: Extraction,
  spool: PlaceSpool,
): Promise<void> {
  const store = new FeatureStore();
  const collector = new Collector(regionName, spool);
  const wants = (tags: Tags): boolean => Boolean(tags.name || doorOf(tags) || shapes?.wants(tags));
  try {
    await store.load(source, wants, (fraction) => onProgress?.(fraction * READING));
    for (const feature of store.features('place')) collector.addTown(feature);
    let done = 0;
    for (const feature of store.features()) {
      collector.add(feature);
      const { tags, lines, shape } = feature;
      if (shape !== 'point' && shapes?.wants(tags)) shapes.add(tags, lines);
      if (++done % FEATURES_PER_REPORT > 0) continue;
      onProgress?.(READING + ((1 - READING) * done) / store.size);
      // Lets Ctrl-C through.
      await setImmediate();
    }
    collector.addStreets();
  } finally {
    store.close();
    collector.close();
  }
}

/** Turns features into places with addresses. It needs all towns before any other feature. */
class Collector {
  readonly #towns = new Towns(TOWN_RADIUS);
  readonly #districts = new Towns(DISTRICT_RADIUS);
  readonly #streets = new Streets();

  constructor(
    private readonly regionName: string,
    private readonly spool: PlaceSpool,
  ) {}

  addTown(feature: Feature): void {
    const description = describe(feature.tags);
    if (!description) return;
    this.#towns.add(description, spotOf(feature));
    this.#districts.add(description, spotOf(feature));
  }

  add(feature: Feature): void {
    const { tags } = feature;
    const description = describe(tags);
    const door = doorOf(tags);
    if (!description && !door) return;
    const spot = toMetres(spotOf(feature));
    const town = this.#townAt(spot);
    const city = tidyText(tags['addr:city'] ?? '');
    const postcode = tags['addr:postcode'];

    if (door?.street && door.number) {
      const { street: name, number } = door;
      this.#streets.add({ name, number, city, postcode, near: town.key, ...spot });
    }
    if (!description) return;
    if (kindOf(description) === 'street') {
      this.#streets.add({ ...description, near: town.key, ...spot });
      return;
    }
    const street = door?.number ? streetAddress(door.street, door.number) : door?.street;
    const within = street ?? (kindOf(description) === 'town' ? null : this.#districtAt(spot));
    const townName = description.type in TOWN_RADIUS ? this.regionName : city || town.name;
    const place = {
      ...description,
      ...spot,
      address: addressLine(within, townName),
      keywords: this.#keywords(town, townName, [postcode, tags.cuisine]),
    };
    this.spool.add(place, town, obscurityOf(place, tags));
  }

  addStreets(): void {
    for (const { city, postcodes, ...street } of this.#streets.gathered()) {
      const town = this.#townAt(street);
      const address = city || town.name;
      const keywords = this.#keywords(town, address, postcodes);
      const place: Place = { ...street, category: 'highway', address, keywords };
      this.spool.add(place, town, obscurityOf(place, {}));
    }
  }

  close(): void {
    this.#streets.close();
  }

  #townAt(spot: Destination): Town {
    return this.#towns.around(spot) ?? countrysideAt(spot, this.regionName);
  }

  #districtAt(spot: Destination): string | undefined {
    return this.#districts.around(spot)?.name;
  }

  /** "Hofbräuhaus, Munich" must find what the address puts in "München". */
  #keywords(town: Town, shownTown: string, more: (string | undefined)[]): string {
    const names = [town.name, ...(town.aliases ?? []), this.regionName];
    return addressLine(...names.filter((name) => name !== shownTown), ...more);
  }
}
