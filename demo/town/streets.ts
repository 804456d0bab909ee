import type { Offset } from './sketch';

/** A crossing of the street grid. Columns count from the west and rows from the south. */
export type Corner = readonly [column: number, row: number];

export interface Street {
  name: string;
  highway: 'secondary' | 'residential' | 'footway';
  corners: Corner[];
  isBridge?: boolean;
}

const names = (list: string): string[] => list.split(', ');

/** Streets that run north, from west to east. */
const WEST_BANK_COLUMNS = names(
  'Quarry Road, Heron Street, Alder Street, Westgate Avenue, Tanner Street, Cooper Street, Millrace Walk',
);
const EAST_BANK_COLUMNS = names(
  'Quayside, Chandler Street, Market Street, Union Avenue, Foundry Street, Linden Street, Beacon Street, Signal Street, Station Road',
);
/** Streets that run east, from south to north. */
const WEST_BANK_ROWS = names(
  'Marsh Lane, Reed Street, Old Post Road, Weaver Street, Mill Lane, Orchard Street, Ferry Lane, Birch Street, Chapel Street, Larch Street, Meadow Street, Upland Road, Fern Street, Ridge Lane',
);
const EAST_BANK_ROWS = names(
  'Saltworks Lane, Anchor Street, Harbor Road, Sailmaker Street, Customs Street, Rope Walk, Pier Row, Lantern Street, Library Street, Maple Street, Garden Street, College Road, Summit Street, Hilltop Lane',
);

const COLUMNS = [...WEST_BANK_COLUMNS, ...EAST_BANK_COLUMNS];
export const ROW_COUNT = EAST_BANK_ROWS.length;
/** The river runs between these two columns. */
export const BANK = { west: WEST_BANK_COLUMNS.length - 1, east: WEST_BANK_COLUMNS.length } as const;
export const PIER_ROW = EAST_BANK_ROWS.indexOf('Pier Row');

const BRIDGES: [name: string, row: number, highway: Street['highway']][] = [
  ['Harbor Bridge', 2, 'secondary'],
  ['Lantern Footbridge', 8, 'footway'],
  ['College Bridge', 11, 'secondary'],
];
const BLOCK = { width: 190, height: 170 } as const;

export const range = (from: number, to: number): number[] =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index);

/** Where a point of the grid lies. The streets bend with the river. */
export function offsetOf([column, row]: Corner): Offset {
  const east = (column - BANK.east - 0.5) * BLOCK.width + 110 * Math.sin((row - PIER_ROW) / 2.6);
  const north = (row - PIER_ROW) * BLOCK.height + 45 * Math.sin((column - BANK.east - 0.5) / 2.2);
  // The origin is the noodle bar, whose door is on the north side of Pier Row.
  return [east, north - 14];
}

function eastward(name: string, row: number, from: number, to: number): Street {
  const leadsToBridge = BRIDGES.some(([, at, highway]) => at === row && highway === 'secondary');
  const corners = range(from, to).map((column) => [column, row] as const);
  return { name, highway: leadsToBridge ? 'secondary' : 'residential', corners };
}

export const STREETS: Street[] = [
  ...COLUMNS.map<Street>((name, column) => ({
    name,
    highway: name.endsWith('Avenue') ? 'secondary' : 'residential',
    corners: range(0, ROW_COUNT - 1).map((row) => [column, row]),
  })),
  ...WEST_BANK_ROWS.map((name, row) => eastward(name, row, 0, BANK.west)),
  ...EAST_BANK_ROWS.map((name, row) => eastward(name, row, BANK.east, COLUMNS.length - 1)),
  ...BRIDGES.map<Street>(([name, row, highway]) => ({
    ...eastward(name, row, BANK.west, BANK.east),
    highway,
    isBridge: true,
  })),
];

export const KM_PER_HOUR = { secondary: 50, residential: 30, footway: 0 } as const;

/** The street that runs east through a corner. */
export function streetAt([column, row]: Corner): string {
  return (column <= BANK.west ? WEST_BANK_ROWS : EAST_BANK_ROWS)[row] as string;
}

/** House numbers count away from the river, twenty to a block and even on the north side. */
export function houseNumberAt(column: number): number {
  const blocks = column <= BANK.west ? BANK.west - column : column - BANK.east;
  return 2 + 2 * Math.round(blocks * 10);
}
