import { deflateSync, inflateSync } from 'fflate';
import { GRID_CELLS } from './layout';

/** A cell is one byte: this, or a time on a scale whose steps grow with it. */
export const NO_TIME = 0;
export const LONGEST_SECONDS = 8000;

/** Below this the steps are nearly even, about 2 s; above it they approach 1.7 % of the time. */
const KNEE_SECONDS = 120;
const STEP = Math.log1p(LONGEST_SECONDS / KNEE_SECONDS) / 254;

export function cellOf(seconds: number): number {
  if (seconds > LONGEST_SECONDS) return NO_TIME;
  return 1 + Math.round(Math.log1p(seconds / KNEE_SECONDS) / STEP);
}

export function secondsOf(cell: number): number | null {
  return cell === NO_TIME ? null : KNEE_SECONDS * Math.expm1((cell - 1) * STEP);
}

/** Neighbours are alike, so each cell is stored as its difference from the one before. */
export function packCells(cells: Uint8Array): Uint8Array {
  const differences = cells.map((cell, index) => cell - (cells[index - 1] ?? 0));
  return deflateSync(differences, { level: 9 });
}

export function unpackCells(packed: Uint8Array): Uint8Array {
  const cells = new Uint8Array(GRID_CELLS);
  inflateSync(packed, { out: cells });
  let cell = 0;
  for (let index = 0; index < GRID_CELLS; index++) {
    cell = (cell + (cells[index] as number)) & 0xff;
    cells[index] = cell;
  }
  return cells;
}
