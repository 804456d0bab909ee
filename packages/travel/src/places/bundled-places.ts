import * as z from 'zod';
import { type Place, placeFrom } from './place';
import type { Steps } from './slices';

const record = z.object({
  name: z.string(),
  display_name: z.string(),
  lat: z.number(),
  lon: z.number(),
  category: z.string(),
  type: z.string(),
  aliases: z.array(z.string()).optional(),
  keywords: z.string().optional(),
});

const RECORDS_PER_STEP = 100;

/** Reads the parsed places file that ships with the app. Throws if it is anything else. */
export function* readBundledPlaces(file: unknown): Steps<Place[]> {
  if (!Array.isArray(file)) throw new Error('The places file is not a list.');
  const places: Place[] = [];
  for (const entry of file) {
    if (places.push(placeFrom(record.parse(entry))) % RECORDS_PER_STEP === 0) yield;
  }
  return places;
}
