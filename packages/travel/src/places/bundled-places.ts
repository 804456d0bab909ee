import * as z from 'zod';
import { type Place, type PlaceRecord, placeFrom } from './place';
import type { Steps } from './slices';

const records = z.array(
  z.object({
    name: z.string(),
    display_name: z.string(),
    lat: z.number(),
    lon: z.number(),
    category: z.string(),
    type: z.string(),
    aliases: z.array(z.string()).optional(),
    keywords: z.string().optional(),
  }),
);

/** JSON has no line break inside a string, so the text can be cut wherever this stands. */
const BETWEEN_RECORDS = ',\n';
const CHARACTERS_PER_STEP = 15_000;

/** A JSON list with a place on each line. It is ASCII, which engines keep in half the memory. */
export function writeBundledPlaces(places: PlaceRecord[]): string {
  const text = `[${places.map((place) => JSON.stringify(place)).join(BETWEEN_RECORDS)}]`;
  const escaped = (unit: string): string =>
    `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return text.replace(/[\u0080-\uffff]/g, escaped);
}

/** Parses a few lines at a time, as the whole would freeze the screen. Throws for any other file. */
export function* readBundledPlaces(text: string): Steps<Place[]> {
  const places: Place[] = [];
  for (let from = 0; ; ) {
    const to = text.indexOf(BETWEEN_RECORDS, from + CHARACTERS_PER_STEP);
    const lines = to < 0 ? text.slice(from) : `${text.slice(from, to)}]`;
    places.push(...records.parse(JSON.parse(from > 0 ? `[${lines}` : lines)).map(placeFrom));
    if (to < 0) return places;
    from = to + BETWEEN_RECORDS.length;
    yield;
  }
}
