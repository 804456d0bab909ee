import type Database from 'better-sqlite3';
import { type Bounds, boundsAround } from '../bounds';
import { coastWithin, outlineOf, seaWithin } from './coast';
import type { Line } from './map-layers';

type Point = Line[number];

/** All in degrees. How far the sea is drawn beyond the last road. */
const OFFSHORE = 0.1;
/** A coast that ends this near the last road was cut by that side of the extract. */
const NEAR_EDGE = 0.03;
/** The sea comes in pieces no wider than this along a coast, so each is quick to make and to cut. */
const PIECE = 0.05;
/** Around a break in the coast, a box this wide is left without sea. */
const SMALLEST_PIECE = 0.001;

const IN_BOX = 'FROM coast WHERE east >= ? AND north >= ? AND west <= ? AND south <= ?';

/** Collects coastlines on disk, and then fills the sea beside them a box at a time. */
export class Sea {
  private readonly insert: Database.Statement;
  private readonly findAny: Database.Statement<Bounds>;
  private readonly findLines: Database.Statement<Bounds, string>;
  /** The ends that no other line continues. */
  private readonly looseEnds = new Map<string, Point>();

  constructor(
    db: Database.Database,
    private readonly hasStreets: (box: Bounds) => boolean,
  ) {
    db.exec('CREATE VIRTUAL TABLE temp.coast USING rtree (id, west, east, south, north, +line)');
    this.insert = db.prepare('INSERT INTO coast VALUES (NULL, ?, ?, ?, ?, ?)');
    this.findAny = db.prepare(`SELECT 1 ${IN_BOX} LIMIT 1`);
    this.findLines = db.prepare<Bounds, string>(`SELECT line ${IN_BOX}`).pluck();
  }

  addCoast(line: Line): void {
    const [west, south, east, north] = boundsAround(line);
    this.insert.run(west, east, south, north, JSON.stringify(line));
    for (const end of [line[0], line.at(-1)] as Point[]) {
      if (!this.looseEnds.delete(`${end}`)) this.looseEnds.set(`${end}`, end);
    }
  }

  /** Polygons, each an outline and its islands. */
  polygonsAround(roads: Bounds): Generator<Line[]> {
    const limits = this.limitsAround(roads);
    return this.fill(limits, limits);
  }

  /** Offshore on each side, unless the coast was cut there: what lies beyond a cut is unknown. */
  private limitsAround(roads: Bounds): Bounds {
    const outward = (side: number): number => (side < 2 ? -1 : 1);
    const reach = roads.map(() => OFFSHORE);
    for (const end of this.looseEnds.values()) {
      const beyond = roads.map((edge, side) => outward(side) * ((end[side % 2] as number) - edge));
      const furthest = Math.max(...beyond);
      const side = beyond.indexOf(furthest);
      if (furthest < -NEAR_EDGE) continue;
      reach[side] = Math.min(reach[side] as number, Math.max(0, furthest));
    }
    return roads.map((edge, side) => edge + outward(side) * (reach[side] as number)) as Bounds;
  }

  private *fill(box: Bounds, limits: Bounds): Generator<Line[]> {
    const [west, south, east, north] = box;
    const width = Math.max(east - west, north - south);
    if (width <= PIECE || !this.findAny.get(...box)) {
      const coast = coastWithin(box, this.linesNear(box));
      const open = coast.length === 0 && this.isAtSea(box, limits);
      const polygons = open ? [[outlineOf(box)]] : seaWithin(box, coast);
      if (polygons || width < SMALLEST_PIECE) return yield* polygons ?? [];
    }
    const [lon, lat] = centreOf(box);
    yield* this.fill([west, south, lon, lat], limits);
    yield* this.fill([lon, south, east, lat], limits);
    yield* this.fill([west, lat, lon, north], limits);
    yield* this.fill([lon, lat, east, north], limits);
  }

  /**
   * For a box with no coast in it: goes by the nearest coast in line with one of its corners. That
   * line may slip past a break in the coast, so streets overrule it.
   */
  private isAtSea(box: Bounds, limits: Bounds): boolean {
    if (this.hasStreets(box)) return false;
    let nearest = { distance: Number.POSITIVE_INFINITY, isSea: false };
    for (const corner of outlineOf(box).slice(1)) {
      for (const sighting of this.coastInLineWith(corner, limits)) {
        if (sighting.distance < nearest.distance) nearest = sighting;
      }
    }
    return nearest.isSea;
  }

  /** Each stretch of coast due north, east, south or west, and whether its sea side faces the point. */
  private *coastInLineWith(
    point: Point,
    limits: Bounds,
  ): Generator<{ distance: number; isSea: boolean }> {
    for (const [along, across] of [[0, 1] as const, [1, 0] as const]) {
      const sightLine = limits.map((edge, side) => (side % 2 === across ? point[across] : edge));
      for (const line of this.linesNear(sightLine as Bounds)) {
        for (let index = 1; index < line.length; index++) {
          const [from, to] = [line[index - 1], line[index]] as [Point, Point];
          if (from[across] < point[across] === to[across] < point[across]) continue;
          const share = (point[across] - from[across]) / (to[across] - from[across]);
          const distance = Math.abs(from[along] + share * (to[along] - from[along]) - point[along]);
          yield { distance, isSea: isRightOf(from, to, point) };
        }
      }
    }
  }

  private linesNear(box: Bounds): Line[] {
    return this.findLines.all(...box).map((line) => JSON.parse(line));
  }
}

function centreOf([west, south, east, north]: Bounds): Point {
  return [(west + east) / 2, (south + north) / 2];
}

function isRightOf(from: Point, to: Point, [lon, lat]: Point): boolean {
  return (to[0] - from[0]) * (lat - from[1]) < (to[1] - from[1]) * (lon - from[0]);
}
