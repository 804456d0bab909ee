import { totalmem } from 'node:os';
import type { Destination } from '@meetup-eta/core';
import { ROUTED_MODES, type RoutedMode } from '@meetup-eta/travel';
import { type Grids, writeField } from '@meetup-eta/travel/field';
import type { Expansion } from '../valhalla/expansion';
import { expandFrom, type RoadSource } from '../valhalla/router';
import { drawRoads } from './draw-roads';

const REACH_MINUTES = 120;
/** Shorter searches that come first, to show how dense the roads are. */
const TRIAL_MINUTES: Record<RoutedMode, number[]> = { drive: [20, 50], cycle: [20], walk: [] };
/** Valhalla's isochrones search this much further than they are asked to. */
const OVERSHOOT_MINUTES = 10;

/** Two hours around a capital hold too many edges. A search may take about half of the memory. */
const BYTES_PER_EDGE = 700;
const MEMORY = Math.min(totalmem(), process.constrainedMemory() || Number.POSITIVE_INFINITY);
const EDGE_BUDGET = Math.min(3_000_000, MEMORY / 2 / BYTES_PER_EDGE);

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

/** Searches as far as the budget allows, taking the edges to grow with the square of the reach. */
async function expandWithinBudget(
  source: RoadSource,
  destination: Destination,
  mode: RoutedMode,
): Promise<Expansion | null> {
  let reach = REACH_MINUTES;
  for (const minutes of TRIAL_MINUTES[mode]) {
    if (minutes >= reach) break;
    const trial = await expandFrom(source, destination, mode, minutes);
    const foundEveryRoad = !trial || trial.longestSeconds < minutes * 60;
    if (foundEveryRoad) return trial;
    const growth = Math.sqrt(EDGE_BUDGET / trial.edgeCount);
    reach = Math.min(REACH_MINUTES, (minutes + OVERSHOOT_MINUTES) * growth - OVERSHOOT_MINUTES);
    if (reach <= minutes) return trial;
  }
  return expandFrom(source, destination, mode, Math.floor(reach));
}
