import { NOODLE_BAR, NOODLE_BAR_DOOR } from './eastport';
import { type Spot, spotAt } from './sketch';
import { BANK, type Corner, KM_PER_HOUR, offsetOf, STREETS, streetAt } from './streets';

export interface Home extends Spot {
  /** The street that it is on. */
  name: string;
  acrossRiver: boolean;
  /** The quickest drive to the noodle bar's door, corner by corner, and its length. */
  path: Spot[];
  metres: number;
  /** Where one is after this share of the path, from 0 to 1. */
  along(share: number): Spot;
}

const metresBetween = (one: Corner, other: Corner): number => {
  const [[east, north], [otherEast, otherNorth]] = [offsetOf(one), offsetOf(other)];
  return Math.hypot(east - otherEast, north - otherNorth);
};

/** For each corner, the rest of the way from it. */
function quickestWays(): Map<string, { hours: number; corners: Corner[] }> {
  const [column, row] = NOODLE_BAR_DOOR;
  const ways = new Map<string, { hours: number; corners: Corner[] }>();
  for (const corner of [
    [Math.floor(column), row],
    [Math.ceil(column), row],
  ] as const) {
    ways.set(`${corner}`, { hours: 0, corners: [corner, NOODLE_BAR_DOOR] });
  }
  for (let improved = true; improved; ) {
    improved = false;
    for (const { corners, highway } of STREETS.filter((street) => KM_PER_HOUR[street.highway])) {
      for (const [index, from] of corners.entries()) {
        for (const to of [corners[index - 1], corners[index + 1]]) {
          const rest = ways.get(`${to}`);
          if (!to || !rest) continue;
          const hours = rest.hours + metresBetween(from, to) / 1000 / KM_PER_HOUR[highway];
          if (hours >= (ways.get(`${from}`)?.hours ?? Number.POSITIVE_INFINITY)) continue;
          ways.set(`${from}`, { hours, corners: [from, ...rest.corners] });
          improved = true;
        }
      }
    }
  }
  return ways;
}

const WAYS = quickestWays();

function homeAt(start: Corner): Home {
  const corners = WAYS.get(`${start}`)?.corners ?? [];
  const legs = corners.slice(1).map((to, index) => {
    const from = corners[index] as Corner;
    return { from: offsetOf(from), to: offsetOf(to), metres: metresBetween(from, to) };
  });
  const metres = legs.reduce((sum, leg) => sum + leg.metres, 0);

  const along = (share: number): Spot => {
    let left = Math.max(0, share) * metres;
    for (const { from, to, metres: length } of legs) {
      const part = left / length;
      left -= length;
      if (part > 1) continue;
      const between = (axis: 0 | 1): number => from[axis] + (to[axis] - from[axis]) * part;
      return spotAt(NOODLE_BAR, [between(0), between(1)]);
    }
    return spotAt(NOODLE_BAR, offsetOf(NOODLE_BAR_DOOR));
  };

  const path = corners.map((corner) => spotAt(NOODLE_BAR, offsetOf(corner)));
  const acrossRiver = start[0] <= BANK.west;
  return { name: streetAt(start), ...along(0), acrossRiver, path, metres, along };
}

export const HOMES = {
  /** In sight of the noodle bar, but on the other bank. */
  ferryLane: homeAt([6, 6]),
  ridgeLane: homeAt([0, 13]),
  marshLane: homeAt([1, 0]),
  hilltopLane: homeAt([15, 13]),
  anchorStreet: homeAt([13, 1]),
  mapleStreet: homeAt([9, 9]),
} as const;
