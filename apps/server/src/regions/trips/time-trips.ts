import { estimateTravel, fixFrom, type Position, type Travel } from '@meetup-eta/travel';
import { readField } from '@meetup-eta/travel/field';
import type { Regions } from '..';
import type { TripRow } from './read-trips';

/** What a phone would compute for each trip, from the bytes that it would download. */
export async function timeTrips(
  trips: TripRow[],
  regions: Pick<Regions, 'buildField'>,
): Promise<Travel[]> {
  const byDestination = new Map<string, Map<number, TripRow>>();
  for (const [index, trip] of trips.entries()) {
    const key = `${trip.to.lat},${trip.to.lon}`;
    byDestination.set(key, (byDestination.get(key) ?? new Map()).set(index, trip));
  }

  const travels = new Array<Travel>(trips.length);
  for (const group of byDestination.values()) {
    const { to } = group.values().next().value as TripRow;
    const bytes = await regions.buildField(to);
    const field = bytes && readField(bytes);
    for (const [index, { from, mode }] of group) {
      travels[index] = estimateTravel(positionOf(from), to, mode, field);
    }
  }
  return travels;
}

export function positionOf({ lat, lon }: TripRow['from']): Position {
  return fixFrom({ coords: { latitude: lat, longitude: lon, accuracy: 0 }, timestamp: 0 }).position;
}
