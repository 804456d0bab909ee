import Database from 'better-sqlite3';
import fc from 'fast-check';
import { isPointInPolygon } from 'geolib';
import { describe, expect, it } from 'vitest';
import { Sea } from '../../src/regions/map/sea';

/** Whether the filled sea covers a point, given coastlines and the bounds of the roads. */
function seaBeside(lines, roads, hasStreets = () => false) {
  const db = new Database(':memory:');
  const sea = new Sea(db, hasStreets);
  for (const line of lines) sea.addCoast(line);
  const polygons = [...sea.polygonsAround(roads)];
  db.close();
  return (point) =>
    polygons.some((rings) => rings.filter((ring) => isPointInPolygon(point, ring)).length === 1);
}

/** A jagged island, anticlockwise as OpenStreetMap draws one. */
function island([lon, lat], radii) {
  const ring = radii.map((radius, at) => {
    const angle = (2 * Math.PI * at) / radii.length;
    return [lon + radius * Math.cos(angle), lat + radius * Math.sin(angle)];
  });
  return [...ring, ring[0]];
}

const inPieces = (line) => line.slice(1).map((point, at) => [line[at], point]);

describe('the sea', () => {
  it('surrounds an island of any shape and size, drawn in pieces', () => {
    const radius = fc.integer({ min: 300, max: 1000 });
    const shapes = fc.array(radius, { minLength: 5, maxLength: 30 });
    const check = (shape, size) => {
      const ring = island(
        [14.01234, 36.05678],
        shape.map((each) => (each * size) / 1000),
      );
      const roads = [14 - size, 36 - size, 14.1 + size, 36.1 + size];
      const isSea = seaBeside(inPieces(ring).reverse(), roads);
      for (let step = 0; step < 200; step++) {
        const point = island([14.01234, 36.05678], Array(37).fill((size * step) / 170))[step % 37];
        const nudged = [point[0] + 1e-7, point[1] + 1e-7];
        expect(isSea(nudged)).toBe(!isPointInPolygon(nudged, ring));
      }
    };
    fc.assert(fc.property(shapes, fc.constantFrom(0.004, 0.05, 0.2), check), {
      seed: 7,
      numRuns: 30,
    });
  });

  it('lies to the right of a mainland coast, and ends where the extract cuts that coast', () => {
    const northward = [
      [10.2, 49.98],
      [10.23, 50.1],
      [10.19, 50.22],
    ];
    const isSea = seaBeside(
      [northward, island([10.27, 50.11], [0.004, 0.004, 0.004])],
      [10, 50, 10.22, 50.2],
    );
    expect(
      [
        [10.25, 50.05],
        [10.31, 50.19],
      ].map(isSea),
    ).toEqual([true, true]);
    expect(
      [
        [10.05, 50.11],
        [10.27, 50.11],
        [10.25, 50.25],
      ].map(isSea),
    ).toEqual([false, false, false]);
  });

  it('does not flood streets through a break in the coast', () => {
    const stub = [
      [10.21, 50.19],
      [10.21, 50.23],
    ];
    const town = [10.33, 50.21];
    const roads = [10, 50, 10.4, 50.4];
    const holdsTown = ([west, south, east, north]) =>
      west < town[0] && town[0] < east && south < town[1] && town[1] < north;
    expect(seaBeside([stub], roads)(town)).toBe(true);
    expect(seaBeside([stub], roads, holdsTown)(town)).toBe(false);
  });

  it('is absent where there is no coast', () => {
    expect(seaBeside([], [10, 50, 11, 51])([9.95, 50.5])).toBe(false);
  });
});
