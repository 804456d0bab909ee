import type { Place } from '../place';
import { kindOf } from '../place-kind';
import { Shortlist } from '../shortlist';
import { isTwin } from '../twins';
import { houseReadingsOf, streetAddress } from './house-numbers';
import type { PlaceIndex } from './place-index';
import { wordsOf } from './words';

export interface Match {
  place: Place;
  /** Part of the query was set aside to find it: a house number, or the end of an address. */
  isLoose: boolean;
}

/** Enough for a full postal address. */
const MAX_WORDS = 16;
const MAX_WORD_LENGTH = 64;
const MAX_PARTS = 6;
const UNKNOWN_HOUSE_PENALTY = 4;
const REPEAT_PENALTY = 1.5;

/** Best first. While nothing has every word, the query loses its last line or comma-separated part. */
export function search(indexes: readonly PlaceIndex[], text: string, limit: number): Match[] {
  const parts = text
    .split(/[,\n،、，]/)
    .map(wordsOf)
    .filter((words) => words.length > 0)
    .slice(0, MAX_PARTS);
  for (let count = parts.length; count > 0; count--) {
    const words = parts.slice(0, count).flat();
    if (words.length > MAX_WORDS || words.some((word) => word.length > MAX_WORD_LENGTH)) continue;
    const matches = matchAll(indexes, words, limit);
    if (matches.length === 0) continue;
    return count === parts.length
      ? matches
      : matches.map(({ place }) => ({ place, isLoose: true }));
  }
  return [];
}

function matchAll(indexes: readonly PlaceIndex[], words: string[], limit: number): Match[] {
  const best = new Shortlist<Match>(limit * 2, (one, other) => isTwin(one.place, other.place));
  for (const index of indexes) {
    index.match(words, (place, cost) => {
      if (cost < best.bar) best.add({ place, isLoose: false }, cost);
    });
    for (const reading of houseReadingsOf(words)) {
      index.match(reading.street, (street, cost) => {
        if (cost >= best.bar || kindOf(street) !== 'street') return;
        const house = houseOn(street, reading.number);
        if (house) best.add({ place: house, isLoose: false }, cost);
        else best.add({ place: street, isLoose: true }, cost + UNKNOWN_HOUSE_PENALTY);
      });
    }
  }
  return varied(best).slice(0, limit);
}

/** While a name is half typed, other names are worth more than a Via Roma for every village. */
function varied({ items, costs }: Shortlist<Match>): Match[] {
  const names = items.map(({ place }) => wordsOf(place.name).join(''));
  const costAt = (row: number): number =>
    (costs[row] as number) + (names.indexOf(names[row] as string) < row ? REPEAT_PENALTY : 0);
  return items
    .map((match, row) => ({ match, cost: costAt(row) }))
    .sort((one, other) => one.cost - other.cost)
    .map(({ match }) => match);
}

function houseOn(street: Place, number: string): Place | null {
  const spot = street.houses?.get(number);
  if (!spot) return null;
  const name = streetAddress(street.name, number);
  return { name, address: street.address, ...spot, category: 'place', type: 'house' };
}
