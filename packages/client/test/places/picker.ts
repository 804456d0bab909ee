import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { expect, onTestFinished, vi } from 'vitest';
import { addRegion } from '../../../../apps/server/src/regions/import/add-region';
import { away } from '../../../../tests/support/places';
import { startWorld } from '../../../../tests/support/start-world';
import { placeFinderOf } from '../../src/places';

const record = (name, type, spot, category = 'amenity') => {
  return { name, display_name: `${name}, Eastport`, category, type, ...spot };
};
export const EASTPORT = record('Eastport', 'town', away(900), 'place');
export const ANCHOR = record('The Anchor', 'pub', away(300));
export const FERRY_CAFE = record('Ferry Café', 'cafe', away(90_000));
const HOME = { lat: 44.103579, lon: -70.213579 };

/** Another host, on loopback, that notes all it is asked. */
export async function standIn(answer) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push({ url: request.url, headers: request.headers });
    answer(response, request);
  });
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
  onTestFinished(() => void server.close().closeAllConnections());
  const host = `127.0.0.1:${server.address().port}`;
  return { host, url: `http://${host}`, requests };
}

export async function addPlaces(dataDir, name, places) {
  const location = join(dataDir, 'places.json');
  await writeFile(location, JSON.stringify(places));
  await addRegion({ dataDir, source: { name, location } });
}

export async function openPicker({ regions = {}, env, setUp } = {}) {
  const prepare = async (dataDir) => {
    for (const [name, places] of Object.entries(regions)) await addPlaces(dataDir, name, places);
  };
  const world = await startWorld({ env, prepare });
  const person = await world.addPerson('Mara', {
    at: HOME,
    setUp: (device) => {
      device.places = [EASTPORT];
      setUp?.(device);
    },
  });
  const finder = placeFinderOf(person.client);
  await finder.open();
  return { world, person, device: person.device, finder };
}

export async function type(finder, text) {
  finder.setQuery(text);
  await expect.poll(() => finder.state.search.status).toBe('done');
  return finder.state.search;
}

export const names = (list) => list.map(({ name }) => name);
export const sent = (device) =>
  device.network.traffic.filter(({ direction }) => direction === 'sent');
export const packFetches = (device) =>
  sent(device).filter(({ about }) => about.endsWith('/places'));

export function silenceWarnings() {
  const warn = vi.spyOn(console, 'warn').mockImplementation(() => {});
  onTestFinished(() => warn.mockRestore());
}
