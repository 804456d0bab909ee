/*
 * Writes the places that ship with the app, best-known first.
 * Towns and region names: GeoNames (https://www.geonames.org), CC BY 4.0.
 * Airports: OurAirports (https://ourairports.com), public domain.
 */
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { writeBundledPlaces } from '@meetup-eta/travel/places';
import { worldPlaces } from './build-places/world-places';

const places = worldPlaces();
const text = writeBundledPlaces(places);
const files = {
  'dist/places.json': text,
  'apps/app/generated/places.json': text,
  // A phone's bundle would make every object at once. As one string, it is parsed in slices.
  'apps/app/generated/places-text.json': JSON.stringify(text),
};
for (const [target, content] of Object.entries(files)) {
  const path = join(import.meta.dirname, '..', target);
  await mkdir(dirname(path), { recursive: true });
  // Another build may be reading it.
  await writeFile(`${path}.${process.pid}`, content);
  await rename(`${path}.${process.pid}`, path);
}
console.log(`Wrote ${places.length.toLocaleString('en')} towns and airports.`);
