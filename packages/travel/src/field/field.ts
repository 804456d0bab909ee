import { type Destination, isSamePlace } from '@meetup-eta/core';
import { Position } from '../position';
import type { RoutedMode, RouteProvider } from '../route-provider';
import { secondsOf, unpackCells } from './cells';
import { splitField } from './format';
import { cellAt, gridAt, Plane } from './layout';

/** The time to one destination from everywhere around it, the same for every member. */
export interface Field {
  readonly destination: Destination;
  /** It has no answer outside the field, far from any road, or for another destination. */
  provider(mode: RoutedMode): RouteProvider;
}

/** Throws where the bytes are not a whole field of this version. */
export function readField(bytes: Uint8Array): Field {
  const { destination, packed } = splitField(bytes);
  const providers: Record<RoutedMode, RouteProvider> = {
    drive: new FieldLookup(destination, packed.drive),
    cycle: new FieldLookup(destination, packed.cycle),
    walk: new FieldLookup(destination, packed.walk),
  };
  return { destination, provider: (mode) => providers[mode] };
}

class FieldLookup implements RouteProvider {
  private readonly plane: Plane;
  /** A trip needs one grid at a time, so each is unpacked on first use. */
  private readonly unpacked: Uint8Array[] = [];

  constructor(
    private readonly destination: Destination,
    private readonly packed: Uint8Array[],
  ) {
    this.plane = new Plane(destination);
  }

  getDurationSeconds(from: Position, to: Destination): number | null {
    if (!this.leadsTo(to)) return null;
    const [lat, lon] = Position.coordinatesOf(from);
    const east = this.plane.east(lon);
    const north = this.plane.north(lat);
    const grid = gridAt(east, north);
    const packed = this.packed[grid];
    if (!packed?.length) return null;
    this.unpacked[grid] ??= unpackCells(packed);
    const cell = this.unpacked[grid][cellAt(grid, east, north)];
    return cell === undefined ? null : secondsOf(cell);
  }

  private leadsTo(to: Destination): boolean {
    const { destination } = this;
    return (
      (to.lat === destination.lat && to.lon === destination.lon) || isSamePlace(to, destination)
    );
  }
}
