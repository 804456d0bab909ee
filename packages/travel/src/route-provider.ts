import type { Destination } from '@meetup-eta/core';
import type { Position } from './position';

/** The ways of travelling that the device can time by itself. */
export const ROUTED_MODES = ['drive', 'cycle', 'walk'] as const;
export type RoutedMode = (typeof ROUTED_MODES)[number];

/** Answers on the device and at once: asking a service would tell it the position. */
export interface RouteProvider {
  /** Null where the provider has no answer. */
  getDurationSeconds(from: Position, to: Destination): number | null;
}
