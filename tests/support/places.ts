import { computeDestinationPoint } from 'geolib';

export const NOODLE_BAR = {
  name: 'Harbor Noodle Bar',
  display_name: 'Harbor Noodle Bar, 12 Pier Row, Eastport',
  lat: 44.1021,
  lon: -70.2143,
  category: 'amenity',
  type: 'restaurant',
};

/** The fields of a meetup at the noodle bar. */
export const AT_NOODLE_BAR = {
  destName: NOODLE_BAR.name,
  destAddress: '12 Pier Row, Eastport',
  destLat: NOODLE_BAR.lat,
  destLon: NOODLE_BAR.lon,
};

/** A spot some metres from a place, to its north unless a bearing is given. */
export function away(metres, bearing = 0, from = NOODLE_BAR) {
  const { latitude, longitude } = computeDestinationPoint(from, metres, bearing, 6378137);
  return { lat: latitude, lon: longitude };
}

/** A spot from which the straight line, at 40 km/h, takes this long. */
export function minutesAway(minutes, bearing = 0) {
  return away((minutes * 40_000) / 60, bearing);
}
