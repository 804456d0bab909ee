import type { TownLoad } from './place-spool';

/** About as many places as a phone searches within a frame. */
const MAX_LOAD = 25_000;
const TOWNS_IN_A_NAME = 3;

export interface AreaPlan {
  name: string;
  /** Largest first. */
  towns: TownLoad[];
}

/** Splits a region into areas that people can choose by name. A town is never cut in two. */
export function planAreas(towns: TownLoad[], regionName: string): AreaPlan[] {
  const groups = towns.length > 0 ? split(towns) : [];
  const taken = new Map<string, number>();
  return groups.map((group) => {
    const largestFirst = group.toSorted((one, other) => other.load - one.load);
    const name = groups.length === 1 ? regionName : nameAfter(largestFirst);
    const count = (taken.get(name) ?? 0) + 1;
    taken.set(name, count);
    return { name: count === 1 ? name : `${name} ${count}`, towns: largestFirst };
  });
}

function nameAfter(towns: TownLoad[]): string {
  return [...new Set(towns.map(({ town }) => town.name))].slice(0, TOWNS_IN_A_NAME).join(', ');
}

/** Halves by load across the longer side, until each part is small enough. */
function split(towns: TownLoad[]): TownLoad[][] {
  const total = towns.reduce((sum, { load }) => sum + load, 0);
  if (total <= MAX_LOAD || towns.length === 1) return [towns];

  const [byLat, byLon] = [along(towns, 'lat'), along(towns, 'lon')];
  const eastScale = Math.cos(((towns[0]?.town.lat ?? 0) * Math.PI) / 180);
  const { sorted } = byLat.span >= byLon.span * eastScale ? byLat : byLon;
  let sum = 0;
  const half = sorted.findIndex(({ load }) => {
    sum += load;
    return sum > total / 2;
  });
  const cut = Math.max(1, half);
  return [...split(sorted.slice(0, cut)), ...split(sorted.slice(cut))];
}

function along(towns: TownLoad[], axis: 'lat' | 'lon'): { sorted: TownLoad[]; span: number } {
  const sorted = towns.toSorted((one, other) => one.town[axis] - other.town[axis]);
  return { sorted, span: (sorted.at(-1)?.town[axis] ?? 0) - (sorted[0]?.town[axis] ?? 0) };
}
