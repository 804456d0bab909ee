import type { Destination, Region } from '@meetup-eta/core';

/** West, south, east, north. */
export type Bounds = Region['bounds'];

/** In degrees, about a kilometre: extracts that were cut along one border may not quite meet. */
const SLACK = 0.01;

export function boundsAround(points: Iterable<readonly [lon: number, lat: number]>): Bounds {
  const bounds: Bounds = [180, 90, -180, -90];
  for (const [lon, lat] of points) {
    bounds[0] = Math.min(bounds[0], lon);
    bounds[1] = Math.min(bounds[1], lat);
    bounds[2] = Math.max(bounds[2], lon);
    bounds[3] = Math.max(bounds[3], lat);
  }
  return bounds;
}

export function unite(all: Bounds[]): Bounds {
  return boundsAround(
    all.flatMap(([west, south, east, north]) => [[west, south] as const, [east, north] as const]),
  );
}

export function touch([west, south, east, north]: Bounds, other: Bounds): boolean {
  return (
    west - SLACK <= other[2] &&
    other[0] <= east + SLACK &&
    south - SLACK <= other[3] &&
    other[1] <= north + SLACK
  );
}

export function covers(bounds: Bounds, { lat, lon }: Destination): boolean {
  return touch(bounds, [lon, lat, lon, lat]);
}
