import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { addRegion } from '../../../apps/server/src/regions/import/add-region';
import { away, NOODLE_BAR } from '../../../tests/support/places';
import { startWorld } from '../../../tests/support/start-world';
import { areasNamed, placeFinderOf } from '../src/places';

const record = (name, type, spot, category = 'amenity') => {
  return { name, display_name: `${name}, Eastport`, category, type, ...spot };
};
const EASTPORT = record('Eastport', 'town', away(900), 'place');
const ANCHOR = record('The Anchor', 'pub', away(300));
const FERRY_CAFE = record('Ferry Café', 'cafe', away(90_000));
const HOME = { lat: 44.103579, lon: -70.213579 };

/** Another host, on loopback, that notes all it is asked. */
async function standIn(answer) {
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

async function addPlaces(dataDir, name, places) {
  const location = join(dataDir, 'places.json');
  await writeFile(location, JSON.stringify(places));
  await addRegion({ dataDir, source: { name, location } });
}

async function openPicker({ regions = {}, env, setUp } = {}) {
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

async function type(finder, text) {
  finder.setQuery(text);
  await expect.poll(() => finder.state.search.status).toBe('done');
  return finder.state.search;
}

const names = (list) => list.map(({ name }) => name);
const sent = (device) => device.network.traffic.filter(({ direction }) => direction === 'sent');
const packFetches = (device) => sent(device).filter(({ about }) => about.endsWith('/places'));

function silenceWarnings() {
  const warn = vi.spyOn(console, 'warn').mockImplementation(() => {});
  onTestFinished(() => warn.mockRestore());
}

describe('typing and pasting', () => {
  it('answers the last of several quick keystrokes, and sends nothing', async () => {
    const { finder, device } = await openPicker();
    const before = sent(device).length;
    const answered = new Set();
    finder.subscribe(() => {
      if (finder.state.search.status === 'done') answered.add(finder.state.search.query);
    });
    for (const text of ['e', 'ea', 'eas']) finder.setQuery(text);
    expect(await type(finder, 'east')).toMatchObject({
      results: [{ name: 'Eastport', kind: 'town' }],
      noVenueMatches: true,
      online: null,
    });
    expect([...answered]).toEqual(['east']);
    expect(sent(device)).toHaveLength(before);
    finder.setQuery(' ');
    expect(finder.state.search).toMatchObject({ status: 'idle', results: [] });
  });

  it('answers what was typed while the places were still loading', async () => {
    const { person } = await openPicker();
    await person.relaunch();
    const bundled = {};
    person.client.ports.loadBundledPlaces = () => new Promise((done) => (bundled.arrive = done));
    const finder = placeFinderOf(person.client);
    const opened = finder.open();
    expect((await type(finder, '44.1, -70.2')).isPasted).toBe(true);
    finder.setQuery('eastport');
    await expect.poll(() => finder.state.search.isPasted).toBe(false);
    expect(finder.state.search).toMatchObject({ status: 'searching', noVenueMatches: false });
    bundled.arrive([EASTPORT]);
    await opened;
    expect(names(finder.state.search.results)).toEqual(['Eastport']);
  });

  it('still reads pasted spots when search is unavailable, and recovers on reopening', async () => {
    silenceWarnings();
    const { finder, device } = await openPicker({ setUp: (each) => (each.places = null) });
    expect(finder.state).toMatchObject({ bundled: 'unavailable', credits: [] });
    expect(await type(finder, `geo:44.1,-70.2?q=${'N'.repeat(300)}`)).toMatchObject({
      isPasted: true,
      results: [{ name: `${'N'.repeat(119)}…`, lat: 44.1, lon: -70.2 }],
    });
    expect(await type(finder, '144.1, 70.2')).toMatchObject({ problem: 'outOfRange', results: [] });

    device.places = [{ name: 'Not a place' }];
    await finder.open();
    expect(finder.state.bundled).toBe('unavailable');
    device.places = [EASTPORT];
    await finder.open();
    expect(finder.state).toMatchObject({ bundled: 'ready', credits: ['geonames', 'ourairports'] });
  });

  it('opens a short link on a tap only, and asks no host but the one it named', async () => {
    const long = 'https://www.google.com/maps/place/The+Anchor/data=!3d44.1!4d-70.2';
    const shortener = await standIn((response, { url }) =>
      (url === '/AbC'
        ? response.writeHead(302, { Location: long })
        : response.writeHead(404)
      ).end(),
    );
    const { finder, device } = await openPicker();
    const asked = [];
    const { fetch } = device.network;
    device.network.fetch = (input, init) => {
      if (typeof input !== 'string') return fetch(input, init);
      asked.push([input, init.redirect]);
      return fetch(shortener.url + new URL(input).pathname, { redirect: 'manual' });
    };

    expect(await type(finder, 'Come! https://maps.app.goo.gl/AbC')).toMatchObject({
      problem: 'shortLink',
      shortLink: { host: 'maps.app.goo.gl', status: 'offered' },
    });
    expect(asked).toEqual([]);
    await finder.openShortLink();
    expect(asked).toEqual([['https://maps.app.goo.gl/AbC', 'manual']]);
    expect(finder.state.search.results).toMatchObject([{ name: 'The Anchor', lat: 44.1 }]);

    await type(finder, 'https://maps.app.goo.gl/Gone');
    await finder.openShortLink();
    expect(finder.state.search.shortLink.status).toBe('failed');

    device.network.keepsCookies = true;
    expect((await type(finder, 'https://maps.app.goo.gl/AbC')).shortLink).toBeNull();
  });
});

describe('Search online', () => {
  const feature = (properties, coordinates = [-70.2, 44.1]) => ({
    geometry: { type: 'Point', coordinates },
    properties,
  });
  const features = [
    feature({ name: 'Fish & Co', city: 'Eastport', osm_key: 'amenity', osm_value: 'restaurant' }),
    feature({ street: 'Pier Row', housenumber: '3', city: 'Eastport', country: 'USA' }),
    feature({ name: 'Off the Earth' }, [200, 100]),
  ];

  it('names its host, waits for a tap, and sends the words and nothing else', async () => {
    const photon = await standIn((response) => response.end(JSON.stringify({ features })));
    const { finder } = await openPicker({ env: { PHOTON_URL: `${photon.url}/` } });
    await finder.showNearby(null);
    expect((await type(finder, 'fish & co')).online).toEqual({
      host: photon.host,
      status: 'offered',
      results: [],
    });
    expect(photon.requests).toEqual([]);

    await finder.searchOnline();
    expect(photon.requests).toMatchObject([{ url: '/api?q=fish%20%26%20co&limit=10' }]);
    expect(JSON.stringify(photon.requests)).not.toMatch(/authorization|cookie|referer|3579/i);
    expect(finder.state.search.online.results).toMatchObject([
      { name: 'Fish & Co', address: 'Eastport', kind: 'food', lat: 44.1, lon: -70.2 },
      { name: '3 Pier Row', address: 'Eastport, USA' },
    ]);
    expect(finder.state.credits).toContain('openstreetmap');
    expect((await type(finder, '44.1, -70.2')).online).toBeNull();
  });

  it.each([
    ['a refusal', (response) => response.writeHead(429).end('{"features":[]}')],
    ['a web page', (response) => response.end('<html>')],
    ['a cut connection', (response) => response.destroy()],
  ])('shows %s as a failure', async (_, answer) => {
    const { finder } = await openPicker({ env: { PHOTON_URL: (await standIn(answer)).url } });
    finder.setQuery('fish');
    await finder.searchOnline();
    expect(finder.state.search.online.status).toBe('failed');
  });

  it('does not list a late answer under the next query', async () => {
    const waiting = [];
    const photon = await standIn((response) => waiting.push(response));
    const { finder } = await openPicker({ env: { PHOTON_URL: photon.url } });
    await type(finder, 'fish');
    const asking = finder.searchOnline();
    await type(finder, 'pizza');
    await expect.poll(() => waiting.length).toBe(1);
    waiting[0].end(JSON.stringify({ features }));
    await asking;
    expect(finder.state.search.online).toMatchObject({ status: 'offered', results: [] });
  });
});

describe('areas', () => {
  const two = { Coast: [NOODLE_BAR, ANCHOR], Île: [FERRY_CAFE] };
  const idOf = (finder, name) => areasNamed(finder.state.areas.list, name)[0].id;

  it('fetches the only one unasked, once, and has it offline', async () => {
    const { finder, device, person } = await openPicker({ regions: { Coast: [NOODLE_BAR] } });
    expect(finder.state.areas).toMatchObject({ offersChoice: false, list: [{ status: 'saved' }] });
    await person.relaunch();
    await placeFinderOf(person.client).open();
    expect(packFetches(device)).toHaveLength(1);

    device.setOnline(false);
    await person.relaunch();
    const offline = placeFinderOf(person.client);
    await offline.open();
    expect(await type(offline, 'noodle')).toMatchObject({
      results: [{ name: NOODLE_BAR.name, address: '12 Pier Row, Eastport' }],
      noVenueMatches: false,
    });
  });

  it('never chooses among several, even for Nearby inside one', async () => {
    const { finder, device } = await openPicker({ regions: two });
    await finder.showNearby(null);
    expect(finder.state.areas.offersChoice).toBe(true);
    expect(packFetches(device)).toEqual([]);

    await type(finder, 'ferry cafe');
    await finder.downloadArea(idOf(finder, 'ile'));
    expect(names(finder.state.search.results)).toEqual(['Ferry Café']);
    await finder.removeArea(idOf(finder, 'ile'));
    expect(finder.state.search.results).toEqual([]);
    expect(device.storage.files.size).toBe(0);
  });

  it('shows a failed download, which can be tried again', async () => {
    silenceWarnings();
    const { finder, device } = await openPicker({ regions: two });
    const status = () => areasNamed(finder.state.areas.list, 'coast')[0].status;
    device.setOnline(false);
    await finder.downloadArea(idOf(finder, 'coast'));
    expect(status()).toBe('failed');
    device.setOnline(true);
    await finder.downloadArea(idOf(finder, 'coast'));
    expect(status()).toBe('saved');
  });

  it('replaces a saved pack when its places change', async () => {
    const { world, finder, device } = await openPicker({ regions: two });
    await finder.downloadArea(idOf(finder, 'coast'));
    await addPlaces(world.dataDir, 'Coast', [NOODLE_BAR, { ...ANCHOR, name: 'The Compass' }]);
    await finder.open();
    expect(names((await type(finder, 'compass')).results)).toEqual(['The Compass']);
    expect([...device.storage.files.keys()]).toEqual([`places.${idOf(finder, 'coast')}`]);
  });

  it('fetches a damaged pack again', async () => {
    const { device, person } = await openPicker({ regions: { Coast: [NOODLE_BAR] } });
    for (const bytes of device.storage.files.values()) bytes.fill(0, -10);
    await person.relaunch();
    const finder = placeFinderOf(person.client);
    await finder.open();
    expect(packFetches(device)).toHaveLength(2);
    expect(names((await type(finder, 'noodle')).results)).toEqual([NOODLE_BAR.name]);
  });

  it('forgets saved areas with the rest of the local data', async () => {
    const { finder, person } = await openPicker({ regions: two });
    await finder.downloadArea(idOf(finder, 'coast'));
    await person.client.account.eraseEverything();
    await finder.open();
    expect((await type(finder, 'noodle')).results).toEqual([]);
  });
});

describe('Nearby', () => {
  it('lists by kind and distance, with no request and no trace of the position', async () => {
    const regions = { Coast: [ANCHOR, NOODLE_BAR, FERRY_CAFE] };
    const { finder, device } = await openPicker({ regions });
    const before = sent(device).length;
    await finder.showNearby(null);
    expect(finder.state.nearby.kinds).toEqual(['food', 'bar', 'town']);
    expect(names(finder.state.nearby.results)).toEqual(['The Anchor', NOODLE_BAR.name, 'Eastport']);
    await finder.showNearby('food');
    expect(finder.state.nearby.results).toMatchObject([{ metresAway: expect.closeTo(174, -1) }]);
    expect(sent(device)).toHaveLength(before);
    expect(JSON.stringify(finder.state)).not.toContain('3579');
  });

  it('says what it lacks, and never prompts', async () => {
    const setUp = (device) => (device.location.state = 'undetermined');
    const { finder, device, person } = await openPicker({ setUp });
    const status = () => finder.showNearby(null).then(() => finder.state.nearby.status);
    expect(await status()).toBe('needsPermission');
    expect(device.location.state).toBe('undetermined');
    await person.client.permissions.requestLocation();
    device.location.moveTo(null);
    expect(await status()).toBe('noFix');
    person.client.permissions.locationLost();
    expect(await status()).toBe('denied');
  });
});
