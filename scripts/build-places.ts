/*
 * Writes the places that ship with the app, best-known first.
 * Towns and region names: GeoNames (https://www.geonames.org), CC BY 4.0.
 * Airports: OurAirports (https://ourairports.com), public domain.
 */
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { worldPlaces } from './build-places/world-places';

/** The app bundles the first. The command line reads the second. */
const TARGETS = ['apps/app/generated/places.json', 'dist/places.json'];

const places = worldPlaces();
for (const target of TARGETS) {
  const path = join(import.meta.dirname, '..', target);
  await mkdir(dirname(path), { recursive: true });
  // Another build may be reading it.
  await writeFile(`${path}.${process.pid}`, JSON.stringify(places));
  await rename(`${path}.${process.pid}`, path);
}
console.log(`Wrote ${places.length.toLocaleString('en')} towns and airports.`);
