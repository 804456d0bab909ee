import type { Destination } from '@meetup-eta/core';
import type { Feature } from './feature-store';
import type { Point } from './node-store';

const KM_PER_DEGREE = 111.2;

/** One spot on or in a feature. The middle of a U-shaped park would be in neither. */
export function spotOf({ lines, shape }: Feature): Destination {
  const inside = shape === 'area' ? spotInside(lines) : null;
  return inside ?? mostCentral(lines.flat().map(([lon, lat]) => ({ lat, lon })));
}

/** The middle of the widest stretch inside the outline, halfway up. Null if that is not closed. */
function spotInside(lines: Point[][]): Destination | null {
  const lats = lines.flat().map(([, lat]) => lat);
  const lat = (lats.reduce((a, b) => Math.min(a, b)) + lats.reduce((a, b) => Math.max(a, b))) / 2;
  const crossings: number[] = [];
  for (const line of lines) {
    line.reduce(([fromLon, fromLat], to) => {
      const [toLon, toLat] = to;
      if (fromLat < lat !== toLat < lat) {
        crossings.push(fromLon + ((toLon - fromLon) * (lat - fromLat)) / (toLat - fromLat));
      }
      return to;
    });
  }
  if (crossings.length === 0 || crossings.length % 2 === 1) return null;
  crossings.sort((a, b) => a - b);
  let widest = { west: 0, width: -1 };
  for (let at = 0; at < crossings.length; at += 2) {
    const [west = 0, east = 0] = crossings.slice(at, at + 2);
    if (east - west > widest.width) widest = { west, width: east - west };
  }
  return { lat, lon: widest.west + widest.width / 2 };
}

export function mostCentral<Spot extends Destination>(spots: Spot[]): Spot {
  const mean = {
    lat: spots.reduce((sum, { lat }) => sum + lat, 0) / spots.length,
    lon: spots.reduce((sum, { lon }) => sum + lon, 0) / spots.length,
  };
  return spots.reduce((best, spot) => (roughKm(spot, mean) < roughKm(best, mean) ? spot : best));
}

/** Good enough to compare distances within a town, and quick enough for millions of them. */
export function roughKm(one: Destination, other: Destination): number {
  const north = one.lat - other.lat;
  const east = (one.lon - other.lon) * Math.cos((one.lat * Math.PI) / 180);
  return Math.sqrt(north * north + east * east) * KM_PER_DEGREE;
}

/** A metre is as exact as the map is, and further digits would not compress. */
export function toMetres({ lat, lon }: Destination): Destination {
  return { lat: Math.round(lat * 1e5) / 1e5, lon: Math.round(lon * 1e5) / 1e5 };
}
