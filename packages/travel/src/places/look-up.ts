import { type Destination, tidyText } from '@meetup-eta/core';
import { onlyOne, type Pasted, problem } from './paste/pasted';
import { completePlusCode } from './paste/plus-codes';
import { readPasted } from './paste/read-pasted';
import type { Place } from './place';
import { kindOf } from './place-kind';
import type { PlaceIndex } from './search/place-index';
import { type Match, search } from './search/search';
import { wordsOf } from './search/words';

export type LookUp =
  /** `words` are what was searched for: the text itself, or the name in a link. */
  | { kind: 'matches'; matches: Match[]; words: string }
  | { kind: 'spot'; place: Place }
  | Extract<Pasted, { kind: 'problem' }>;

const MAX_MATCHES = 12;

/** All that typed or pasted text can mean without asking anyone. */
export function lookUp(indexes: readonly PlaceIndex[], text: string): LookUp {
  return resolve(indexes, readPasted(text) ?? { kind: 'name', name: text });
}

function resolve(indexes: readonly PlaceIndex[], pasted: Pasted): LookUp {
  switch (pasted.kind) {
    case 'name': {
      const matches = search(indexes, pasted.name, MAX_MATCHES);
      return { kind: 'matches', matches, words: tidyText(pasted.name) };
    }
    case 'spot':
      return { kind: 'spot', place: pinAt(pasted.spot, tidyText(pasted.name ?? '')) };
    case 'shortPlusCode':
      return resolve(indexes, completeNearTown(indexes, pasted.code, pasted.towns));
    case 'problem':
      return pasted;
  }
}

function pinAt(spot: Destination, name: string): Place {
  const coordinates = `${spot.lat.toFixed(5)}, ${spot.lon.toFixed(5)}`;
  const address = name ? coordinates : '';
  return { name: name || coordinates, address, ...spot, category: 'place', type: 'pin' };
}

/** A short code repeats every 100 km or so, so the wrong Portland would give a wrong spot. */
function completeNearTown(
  indexes: readonly PlaceIndex[],
  code: string,
  readings: string[],
): Pasted {
  for (const reading of readings) {
    const towns = search(indexes, reading, MAX_MATCHES)
      .map(({ place }) => place)
      .filter((place) => kindOf(place) === 'town' && isNamedBy(reading, place));
    const found = onlyOne(towns.map((town) => completePlusCode(code, town)));
    if (found) return found.kind === 'spot' ? found : problem('needsTown');
  }
  return problem('needsTown');
}

/** Search forgives typos and finds longer names. A reference point allows neither. */
function isNamedBy(text: string, town: Place): boolean {
  const spaced = (words: string): string => ` ${wordsOf(words).join(' ')} `;
  return [town.name, ...(town.aliases ?? [])].some((name) => spaced(text).includes(spaced(name)));
}
