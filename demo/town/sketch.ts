import type { OsmElement, OsmNode, OsmWay } from '../../apps/server/src/regions/osm/osm-element';

export interface Spot {
  lat: number;
  lon: number;
}

/** Metres from a sketch's origin. */
export type Offset = readonly [east: number, north: number];

const METRES_PER_DEGREE = 111_195;

export function spotAt(origin: Spot, [east, north]: Offset): Spot {
  const round = (degrees: number): number => Number(degrees.toFixed(7));
  const metresPerLongitude = METRES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  return {
    lat: round(origin.lat + north / METRES_PER_DEGREE),
    lon: round(origin.lon + east / metresPerLongitude),
  };
}

/** OpenStreetMap data drawn in metres. Lines that pass through the same point meet there. */
export class Sketch {
  private readonly nodes: OsmNode[] = [];
  private readonly ways: OsmWay[] = [];
  private readonly idByOffset = new Map<string, number>();

  constructor(private readonly origin: Spot) {}

  point(offset: Offset, tags?: Record<string, string>): number {
    const id = this.nodes.length + 1;
    this.nodes.push({ type: 'node', id, ...spotAt(this.origin, offset), tags });
    return id;
  }

  line(offsets: readonly Offset[], tags: Record<string, string>): void {
    const refs = offsets.map((offset) => {
      const id = this.idByOffset.get(`${offset}`) ?? this.point(offset);
      this.idByOffset.set(`${offset}`, id);
      return id;
    });
    this.ways.push({ type: 'way', id: this.ways.length + 1, refs, tags });
  }

  area(outline: readonly Offset[], tags: Record<string, string>): void {
    this.line([...outline, ...outline.slice(0, 1)], tags);
  }

  elements(): OsmElement[] {
    return [...this.nodes, ...this.ways];
  }
}
