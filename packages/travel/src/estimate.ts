import { type Destination, isSamePlace } from '@meetup-eta/core';
import type { Field } from './field';
import type { Position } from './position';
import type { RoutedMode } from './route-provider';
import { StraightLine } from './straight-line';

export interface Travel {
  seconds: number;
  /** True when the straight line answered. */
  approximate: boolean;
}

/** By road where the field reaches, and by the straight line everywhere else. */
export function estimateTravel(
  from: Position,
  to: Destination,
  mode: RoutedMode,
  field: Field | null,
): Travel {
  const roads = field && isSamePlace(field.destination, to) ? field.provider(mode) : null;
  const seconds = roads?.getDurationSeconds(from, to) ?? null;
  if (seconds !== null) return { seconds, approximate: false };
  return { seconds: new StraightLine(mode).getDurationSeconds(from, to), approximate: true };
}
