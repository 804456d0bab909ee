import { estimateTravel, fixFrom, type Travel } from '@meetup-eta/travel';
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
      const coords = { latitude: from.lat, longitude: from.lon, accuracy: 0 };
      travels[index] = estimateTravel(fixFrom({ coords, timestamp: 0 }).position, to, mode, field);
    }
  }
  return travels;
}
