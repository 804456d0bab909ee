import { bboxClip } from '@turf/bbox-clip';
import type { Bounds } from '../bounds';
import type { Line } from './map-layers';
import { isClosed, polygonsFrom, signedAreaOf } from './polygons';

/* OpenStreetMap has no outline of the sea, only coastlines, each with the water to its right. */

type Point = Line[number];

/** The parts of coastlines that lie in a box, each as long as it can be. */
export function coastWithin(box: Bounds, lines: Line[]): Line[] {
  const { geometry } = bboxClip({ type: 'MultiLineString', coordinates: lines }, box);
  const clipped = geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
  const parts = (clipped as Line[]).filter((part) => part.some((at) => `${at}` !== `${part[0]}`));
  const isInside = (point?: Point): boolean => alongEdge(box, point as Point) === null;
  const byHead = new Map(parts.filter(([head]) => isInside(head)).map((p) => [`${p[0]}`, p]));
  const unused = new Set(parts);
  const joined: Line[] = [];
  // Those that enter the box go first, so that none is taken up in its middle.
  for (const first of [...parts.filter(([head]) => !isInside(head)), ...parts]) {
    const chain: Line[] = [];
    for (let part: Line | undefined = first; part && unused.delete(part); ) {
      chain.push(part);
      part = byHead.get(`${part.at(-1)}`);
    }
    if (chain.length > 0) joined.push(chain.flat());
  }
  return joined;
}

/** The sea in a box, from `coastWithin` it. Null where a coast breaks off, and so bounds nothing. */
export function seaWithin(box: Bounds, coast: Line[]): Line[][] | null {
  const shores = coast.filter((line) => !isClosed(line));
  const rings = coast.filter(isClosed);
  if (shores.length > 0) {
    const outlines = closeAlongEdge(box, shores);
    return outlines && polygonsFrom([...outlines, ...rings]);
  }
  const [largest = 0] = rings.map(signedAreaOf).sort((one, other) => other ** 2 - one ** 2);
  return polygonsFrom(largest > 0 ? [outlineOf(box), ...rings] : rings);
}

/** Clockwise from the north-west. */
export function outlineOf([west, south, east, north]: Bounds): Line {
  return [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
    [west, north],
  ];
}

/** From where a shore leaves the box, the sea's outline goes clockwise to where the next enters. */
function closeAlongEdge(box: Bounds, shores: Line[]): Line[] | null {
  const ends = shores.flatMap((line) => [line[0], line.at(-1)] as Point[]);
  if (ends.some((end) => alongEdge(box, end) === null)) return null;
  const at = (point?: Point): number => alongEdge(box, point as Point) as number;
  const corners = outlineOf(box);
  const unused = new Set(shores);
  const outlines: Line[] = [];
  for (const first of unused) {
    const parts: Line[] = [];
    let shore = first;
    do {
      if (!unused.delete(shore)) return null;
      const exit = at(shore.at(-1));
      const gapTo = ([entry]: Line): number => (at(entry) - exit + 4) % 4;
      parts.push(shore);
      shore = shores.reduce((one, other) => (gapTo(other) < gapTo(one) ? other : one));
      for (let corner = Math.floor(exit) + 1; corner < exit + gapTo(shore); corner++) {
        parts.push([corners[corner % 4] as Point]);
      }
    } while (shore !== first);
    outlines.push([...parts.flat(), first[0] as Point]);
  }
  return outlines;
}

/** How many sides clockwise from the north-west corner a point lies. Null off the edge. */
function alongEdge([west, south, east, north]: Bounds, [lon, lat]: Point): number | null {
  if (lat === north) return (lon - west) / (east - west);
  if (lon === east) return 1 + (north - lat) / (north - south);
  if (lat === south) return 2 + (east - lon) / (east - west);
  return lon === west ? 3 + (lat - south) / (north - south) : null;
}
