import type { Region } from '@meetup-eta/core';
import type { Place } from '@meetup-eta/travel/places';
import { openScratch } from './scratch';
import type { Town } from './towns';

export interface TownLoad {
  town: Town;
  /** In places. */
  load: number;
}

/** A house costs a phone far less than a place, since it is not indexed. */
const HOUSES_PER_PLACE = 8;

/** Holds a region's places on disk, by town, until it is known how to split them into areas. */
export class PlaceSpool {
  readonly #database = openScratch(
    'CREATE TABLE places (town, obscurity, place); CREATE INDEX by_town ON places (town)',
  );
  readonly #insert = this.#database.prepare('INSERT INTO places VALUES (?, ?, ?)');
  readonly #towns = new Map<string, TownLoad>();
  /** Null while there is no place. */
  bounds: Region['bounds'] | null = null;

  add(place: Place, town: Town, obscurity: number): void {
    const houses = place.houses && [...place.houses];
    this.#insert.run(town.key, obscurity, JSON.stringify({ ...place, houses }));

    const load = (this.#towns.get(town.key)?.load ?? 0) + 1;
    this.#towns.set(town.key, { town, load: load + (houses?.length ?? 0) / HOUSES_PER_PLACE });
    const { lat, lon } = place;
    const [west, south, east, north] = this.bounds ?? [lon, lat, lon, lat];
    this.bounds = [
      Math.min(west, lon),
      Math.min(south, lat),
      Math.max(east, lon),
      Math.max(north, lat),
    ];
  }

  towns(): TownLoad[] {
    return [...this.#towns.values()];
  }

  /** Best-known first. Among equals, neighbours stay together, which packs smaller. */
  placesIn(towns: TownLoad[]): Place[] {
    return this.#database
      .prepare<[string], string>(
        `SELECT place FROM places WHERE town IN (SELECT value FROM json_each(?))
         ORDER BY obscurity, town, rowid`,
      )
      .pluck()
      .all(JSON.stringify(towns.map(({ town }) => town.key)))
      .map((json) => {
        const place = JSON.parse(json);
        return { ...place, houses: place.houses && new Map(place.houses) };
      });
  }

  close(): void {
    this.#database.close();
  }
}
