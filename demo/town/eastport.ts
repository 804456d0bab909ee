import { type Offset, Sketch } from './sketch';
import {
  BANK,
  type Corner,
  houseNumberAt,
  KM_PER_HOUR,
  offsetOf,
  PIER_ROW,
  ROW_COUNT,
  range,
  STREETS,
  streetAt,
} from './streets';

export const TOWN_NAME = 'Eastport';

export const NOODLE_BAR = {
  name: 'Harbor Noodle Bar',
  address: `12 Pier Row, ${TOWN_NAME}`,
  lat: 44.1021,
  lon: -70.2143,
} as const;

export const NOODLE_BAR_DOOR: Corner = [BANK.east + 0.5, PIER_ROW];

const VENUES: [name: string, key: string, value: string, door: Corner][] = [
  [NOODLE_BAR.name, 'amenity', 'restaurant', NOODLE_BAR_DOOR],
  ['Café Marée', 'amenity', 'cafe', [8.2, 6]],
  ['The Salt Cellar', 'amenity', 'pub', [7.3, 4]],
  ['Two Bridges Taqueria', 'amenity', 'restaurant', [9.4, 7]],
  ['Lantern Room', 'amenity', 'bar', [7.7, 7]],
  ['Tidewater Cinema', 'amenity', 'cinema', [10.4, 5]],
  ['Foundry Theatre', 'amenity', 'theatre', [11.3, 3]],
  ['Eastport Library', 'amenity', 'library', [9.6, 8]],
  ['Rope and Sail Museum', 'tourism', 'museum', [8.6, 3]],
  ['Millrace Bakery', 'amenity', 'cafe', [5.4, 4]],
  ['Orchard Pizza Kitchen', 'amenity', 'restaurant', [3.3, 5]],
  ['The Heron', 'amenity', 'pub', [1.4, 8]],
  ['Upland Climbing Hall', 'leisure', 'sports_centre', [2.6, 11]],
  ['Eastport Station', 'railway', 'station', [14.9, 6]],
];

/** A made-up town on a river that cars cross in only two places. */
export function sketchEastport(): Sketch {
  const sketch = new Sketch(NOODLE_BAR);
  sketch.point(offsetOf([9.5, 6.5]), { place: 'town', name: TOWN_NAME });
  drawLandscape(sketch);
  for (const { name, highway, corners, isBridge } of STREETS) {
    const speed = KM_PER_HOUR[highway];
    sketch.line(corners.map(offsetOf), {
      name,
      highway,
      ...(speed > 0 && { maxspeed: `${speed}` }),
      ...(isBridge && { bridge: 'yes' }),
    });
  }
  for (const [name, key, value, door] of VENUES) {
    sketch.point(behind(door), { name, [key]: value, ...addressAt(door) });
  }
  for (const row of range(0, ROW_COUNT - 1)) {
    for (const block of [...range(0, BANK.west - 1), ...range(BANK.east, 14)]) {
      const door: Corner = [block + 0.8, row];
      sketch.point(behind(door), addressAt(door));
    }
  }
  return sketch;
}

function drawLandscape(sketch: Sketch): void {
  const northward = (column: number): Offset[] =>
    range(-4, 2 * ROW_COUNT + 2).map((half) => offsetOf([column, half / 2]));
  const river = [...northward(BANK.west + 0.2), ...northward(BANK.east - 0.2).reverse()];
  sketch.area(river, { natural: 'water', water: 'river', name: 'Tern River' });
  sketch.line(northward(15.3), { railway: 'rail' });

  const park = (name: string, column: number, row: number): void => {
    const [west, south, east, north] = [column + 0.08, row + 0.15, column + 0.92, row + 0.92];
    const outline: Corner[] = [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
    ];
    sketch.area(outline.map(offsetOf), { leisure: 'park', name });
  };
  park('Lantern Park', 8, 7);
  park('Chapel Green', 3, 8);
}

/** A building stands a few steps north of its door. */
function behind(door: Corner): Offset {
  const [east, north] = offsetOf(door);
  return [east, north + 14];
}

function addressAt(door: Corner): Record<string, string> {
  return {
    'addr:housenumber': `${houseNumberAt(door[0])}`,
    'addr:street': streetAt(door),
    'addr:city': TOWN_NAME,
  };
}
