import type { Destination } from '@meetup-eta/core';
import { ROUTED_MODES, type RoutedMode } from '@meetup-eta/travel';
import { type Grids, writeField } from '@meetup-eta/travel/field';
import type { Expansion } from '../valhalla/expansion';
import { expandFrom, type RoadSource } from '../valhalla/router';
import { drawRoads } from './draw-roads';

const REACH_MINUTES = 120;
const TRIAL_MINUTES = 20;
/** Valhalla's isochrones search this much further than they are asked to. */
const OVERSHOOT_MINUTES = 10;
/** Time and memory follow the number of edges, and two hours around a capital hold too many. */
const EDGE_BUDGET = 3_000_000;

/** The field from the first source that has a road near the destination, or null if none has. */
export async function computeField(
  sources: RoadSource[],
  destination: Destination,
): Promise<Uint8Array | null> {
  for (const source of sources) {
    const grids: Grids = { drive: [], cycle: [], walk: [] };
    for (const mode of ROUTED_MODES) {
      const expansion = await expandWithinBudget(source, destination, mode);
      if (expansion) grids[mode] = drawRoads(destination, expansion.edges());
    }
    if (ROUTED_MODES.some((mode) => grids[mode].length > 0)) return writeField(destination, grids);
  }
  return null;
}

/** A short trial shows how dense the roads are. Their number grows with the square of the reach. */
async function expandWithinBudget(
  source: RoadSource,
  destination: Destination,
  mode: RoutedMode,
): Promise<Expansion | null> {
  const trial = await expandFrom(source, destination, mode, TRIAL_MINUTES);
  if (!trial?.edgeCount) return null;
  const growth = Math.sqrt(EDGE_BUDGET / trial.edgeCount);
  const affordable = (TRIAL_MINUTES + OVERSHOOT_MINUTES) * growth - OVERSHOOT_MINUTES;
  if (affordable <= TRIAL_MINUTES) return trial;
  return expandFrom(source, destination, mode, Math.min(REACH_MINUTES, Math.floor(affordable)));
}
