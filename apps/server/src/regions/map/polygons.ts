import { isPointInPolygon } from 'geolib';
import type { Line } from './map-layers';

/**
 * Polygons, each an outline and its holes, from lines in any order and direction. A ring that the
 * edge of an extract has cut open is left out.
 */
export function polygonsFrom(lines: Line[]): Line[][] {
  const rings = joinRings(lines).sort((one, other) => areaOf(other) - areaOf(one));
  const polygons: Line[][] = [];
  for (const ring of rings) {
    const around = polygons.find(
      ([outline, ...holes]) =>
        outline && encloses(outline, ring) && !holes.some((hole) => encloses(hole, ring)),
    );
    if (around) around.push(ring);
    else polygons.push([ring]);
  }
  return polygons;
}

function joinRings(lines: Line[]): Line[] {
  const rings: Line[] = [];
  const openByEnd = new Map<string, Line>();
  const take = (end: string): Line | undefined => {
    const line = openByEnd.get(end);
    if (line) for (const key of [headOf(line), tailOf(line)]) openByEnd.delete(key);
    return line;
  };

  for (let line of lines) {
    for (let side = 0; side < 2 && !isClosed(line); side++) {
      const next = take(tailOf(line));
      if (next) line = line.concat(headOf(next) === tailOf(line) ? next : next.toReversed());
      line = line.toReversed();
    }
    if (isClosed(line)) rings.push(line);
    else openByEnd.set(headOf(line), line).set(tailOf(line), line);
  }
  return rings.filter((ring) => ring.length >= 4);
}

const headOf = (line: Line): string => String(line[0]);
const tailOf = (line: Line): string => String(line.at(-1));
export const isClosed = (line: Line): boolean => headOf(line) === tailOf(line);

function encloses(outline: Line, ring: Line): boolean {
  return isPointInPolygon(ring[0] as Line[number], outline);
}

const areaOf = (ring: Line): number => Math.abs(signedAreaOf(ring));

/** In square degrees, doubled: good for comparing and nothing else. Negative if clockwise. */
export function signedAreaOf(ring: Line): number {
  return ring.reduce((total, [lon, lat], index) => {
    const [lastLon, lastLat] = ring.at(index - 1) as Line[number];
    return total + (lastLon - lon) * (lat + lastLat);
  }, 0);
}
