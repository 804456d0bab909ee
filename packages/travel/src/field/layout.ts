import type { Destination } from '@meetup-eta/core';

/**
 * A field is a set of nested square grids centred on the destination. Each has cells twice as wide
 * as the one inside it, so a cell stays between 1/128 and 1/64 of its distance from the centre.
 */
export const GRID_COUNT = 8;
export const GRID_SIDE = 256;
export const GRID_CELLS = GRID_SIDE * GRID_SIDE;

const FINEST_CELL_METRES = 25;
const METRES_PER_DEGREE = 111_320;

export function cellMetres(grid: number): number {
  return FINEST_CELL_METRES << grid;
}

/** Metres east and north of the destination, on a flat map that builder and device share. */
export class Plane {
  private readonly metresPerLongitude: number;

  constructor(private readonly centre: Destination) {
    this.metresPerLongitude = METRES_PER_DEGREE * Math.cos((centre.lat * Math.PI) / 180);
  }

  east(lon: number): number {
    const theShortWayRound = ((lon - this.centre.lon + 540) % 360) - 180;
    return theShortWayRound * this.metresPerLongitude;
  }

  north(lat: number): number {
    return (lat - this.centre.lat) * METRES_PER_DEGREE;
  }
}

/** The finest grid that holds a point, or `GRID_COUNT` beyond them all. */
export function gridAt(east: number, north: number): number {
  const offset = Math.max(Math.abs(east), Math.abs(north));
  let grid = 0;
  while (grid < GRID_COUNT && offset >= (cellMetres(grid) * GRID_SIDE) / 2) grid++;
  return grid;
}

/** Rows run from south to north, and each from west to east. */
export function cellAt(grid: number, east: number, north: number): number {
  const size = cellMetres(grid);
  const row = Math.floor(north / size) + GRID_SIDE / 2;
  return row * GRID_SIDE + Math.floor(east / size) + GRID_SIDE / 2;
}
