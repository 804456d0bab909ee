import type { Destination } from '@meetup-eta/core';
import { checksum } from '../checksum';
import { ROUTED_MODES, type RoutedMode } from '../route-provider';
import { NO_TIME, packCells } from './cells';
import { GRID_COUNT } from './layout';

// Big-endian: "ETAF", the version, a checksum of all that follows, the destination, the packed
// length of each mode's each grid (0 for an empty one), then the packed grids in that order.
const MAGIC = 0x45_54_41_46;
const VERSION = 1;
const AT = { magic: 0, version: 4, checksum: 8, lat: 12, lon: 20, lengths: 28 } as const;
const HEADER_BYTES = AT.lengths + 4 * ROUTED_MODES.length * GRID_COUNT;

/** For each mode its grids, finest first. */
export type Grids = Record<RoutedMode, Uint8Array[]>;

export function writeField(destination: Destination, grids: Grids): Uint8Array {
  const packed = ROUTED_MODES.flatMap((mode) =>
    Array.from({ length: GRID_COUNT }, (_, grid) => {
      const cells = grids[mode][grid];
      return cells?.some((cell) => cell !== NO_TIME) ? packCells(cells) : new Uint8Array();
    }),
  );
  const bytes = new Uint8Array(packed.reduce((sum, grid) => sum + grid.length, HEADER_BYTES));
  const header = new DataView(bytes.buffer);
  header.setUint32(AT.magic, MAGIC);
  header.setUint32(AT.version, VERSION);
  header.setFloat64(AT.lat, destination.lat);
  header.setFloat64(AT.lon, destination.lon);
  let offset = HEADER_BYTES;
  for (const [index, grid] of packed.entries()) {
    header.setUint32(AT.lengths + 4 * index, grid.length);
    bytes.set(grid, offset);
    offset += grid.length;
  }
  header.setUint32(AT.checksum, checksum(bytes.subarray(AT.lat)));
  return bytes;
}

/** Checks a field and finds its parts, leaving the grids packed. */
export function splitField(bytes: Uint8Array): { destination: Destination; packed: Grids } {
  const header = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (bytes.length < HEADER_BYTES || header.getUint32(AT.magic) !== MAGIC) {
    throw new Error('This is not a travel-time field.');
  }
  const version = header.getUint32(AT.version);
  if (version !== VERSION) {
    throw new Error(`This travel-time field has version ${version}; this app reads ${VERSION}.`);
  }
  if (header.getUint32(AT.checksum) !== checksum(bytes.subarray(AT.lat))) {
    throw new Error('This travel-time field is damaged or incomplete.');
  }

  const packed: Grids = { drive: [], cycle: [], walk: [] };
  let offset = HEADER_BYTES;
  for (const [index, mode] of ROUTED_MODES.entries()) {
    for (let grid = 0; grid < GRID_COUNT; grid++) {
      const length = header.getUint32(AT.lengths + 4 * (index * GRID_COUNT + grid));
      packed[mode].push(bytes.subarray(offset, offset + length));
      offset += length;
    }
  }
  const destination = { lat: header.getFloat64(AT.lat), lon: header.getFloat64(AT.lon) };
  return { destination, packed };
}
