import type { Destination } from '@meetup-eta/core';

/** Somewhere with a name. `category` and `type` are an OpenStreetMap key and its value. */
export interface Place extends Destination {
  readonly name: string;
  /** What follows the name when it is written in full. May be empty. */
  readonly address: string;
  readonly category: string;
  readonly type: string;
  /** Other names that find it: translations, short forms, airport codes. */
  readonly aliases?: readonly string[];
  /** Unshown words that narrow a search, as its address does: postcodes, "USA". */
  readonly keywords?: string;
  /** A street's houses, by numbers as `houseNumbersIn` spells them. */
  readonly houses?: ReadonlyMap<string, Destination>;
}

/** A place as JSON files hold it. */
export type PlaceRecord = Omit<Place, 'address' | 'houses'> & { readonly display_name: string };

export function placeFrom({ display_name, ...record }: PlaceRecord): Place {
  const repeatsName = `${display_name},`.startsWith(`${record.name},`);
  const address = repeatsName ? display_name.slice(record.name.length + 1).trim() : display_name;
  return { ...record, address };
}

export function recordOf({ name, address, lat, lon, category, type }: Place): PlaceRecord {
  return { name, display_name: addressLine(name, address), lat, lon, category, type };
}

export function addressLine(...parts: (string | null | undefined)[]): string {
  return [...new Set(parts.filter(Boolean))].join(', ');
}
