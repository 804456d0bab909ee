import type { Destination } from '@meetup-eta/core';
import * as z from 'zod';
import type { Place } from './place';

/** Coordinates are kept to a millionth of a degree, about 11 cm. */
const UNITS_PER_DEGREE = 1e6;

const texts = z.array(z.string());
const numbers = z.array(z.number());

/**
 * Like values side by side deflate far better than whole places do. The coordinates are those of
 * each place and then of its houses, each as a step from the one before.
 */
const columns = z.object({
  names: texts,
  addresses: texts,
  categories: texts,
  types: texts,
  keywords: texts,
  aliases: z.array(texts),
  houses: z.array(texts),
  lats: numbers,
  lons: numbers,
});

export function toColumns(places: Place[]): z.input<typeof columns> {
  const spots = places.flatMap((place) => [place, ...(place.houses?.values() ?? [])]);
  return {
    names: places.map((place) => place.name),
    addresses: places.map((place) => place.address),
    categories: places.map((place) => place.category),
    types: places.map((place) => place.type),
    keywords: places.map((place) => place.keywords ?? ''),
    aliases: places.map((place) => [...(place.aliases ?? [])]),
    houses: places.map((place) => [...(place.houses?.keys() ?? [])]),
    lats: asSteps(spots.map((spot) => spot.lat)),
    lons: asSteps(spots.map((spot) => spot.lon)),
  };
}

export function fromColumns(frame: unknown): Place[] {
  const table = columns.parse(frame);
  let spot = 0;
  let lat = 0;
  let lon = 0;
  const nextSpot = (): Destination => {
    lat += cell(table.lats, spot);
    lon += cell(table.lons, spot++);
    return { lat: lat / UNITS_PER_DEGREE, lon: lon / UNITS_PER_DEGREE };
  };
  return table.names.map((name, row) => {
    const { lat, lon } = nextSpot();
    const aliases = cell(table.aliases, row);
    const houses = cell(table.houses, row);
    return {
      name,
      address: cell(table.addresses, row),
      lat,
      lon,
      category: cell(table.categories, row),
      type: cell(table.types, row),
      keywords: cell(table.keywords, row) || undefined,
      aliases: aliases.length ? aliases : undefined,
      houses: houses.length ? new Map(houses.map((number) => [number, nextSpot()])) : undefined,
    };
  });
}

function asSteps(degrees: number[]): number[] {
  const units = degrees.map((value) => Math.round(value * UNITS_PER_DEGREE));
  return units.map((value, index) => value - (units[index - 1] ?? 0));
}

function cell<Value>(column: Value[], row: number): Value {
  const value = column[row];
  if (value === undefined) throw new Error('A column is too short.');
  return value;
}
