import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { atOnce, lookUp, PlaceIndex, placesIn, readPlacePack } from '@meetup-eta/travel/places';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import { NOODLE_BAR } from '../../../tests/support/places';
import { writeExtract } from '../src/regions/osm/write-extract';
import { extractPlaces, SourceError } from '../src/regions/places';

const folder = await mkdtemp(join(tmpdir(), 'places-import-'));
afterAll(() => rm(folder, { recursive: true }));

async function importFile(name, content, options) {
  const source = join(folder, name);
  await writeFile(source, content);
  const extracted = await extractPlaces({
    source,
    outDir: folder,
    regionName: 'Coast',
    ...options,
  });
  const packs = [];
  for (const { id } of extracted.areas) {
    packs.push(atOnce(readPlacePack(await readFile(join(folder, id)))));
  }
  const find = (text) => {
    const indexes = packs.map(({ places }) => atOnce(PlaceIndex.build(places)));
    return placesIn(lookUp(indexes, text));
  };
  return { ...extracted, packs, find };
}

async function refusalOf(name, content) {
  const error = await importFile(name, content).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(SourceError);
  return error.message;
}

/** Points are [east, north], in thousandths of a degree from 44° N, 70° W. Null is a missing node. */
async function extractOf(draw) {
  const [nodes, ways, relations] = [[], [], []];
  const node = ([east, north], tags) => {
    const id = 9e9 + nodes.length * 100;
    nodes.push({ type: 'node', id, lat: 44 + north / 1000, lon: -70 + east / 1000, tags });
    return id;
  };
  const way = (refs, tags) => ways.push({ type: 'way', id: ways.length + 1, refs, tags });
  const line = (points, tags) =>
    way(
      points.map((point) => (point ? node(point) : 5)),
      tags,
    );
  const ring = (points, tags) => {
    const refs = points.map((point) => node(point));
    return way([...refs, refs[0]], tags);
  };
  const multipolygon = (ids, tags) => {
    const members = ids.map((ref) => ({ type: 'way', ref, role: '' }));
    relations.push({ type: 'relation', id: 1, members, tags: { type: 'multipolygon', ...tags } });
  };
  draw({ node, line, ring, multipolygon });
  const file = join(folder, 'drawn');
  await writeExtract(file, [...nodes, ...ways, ...relations]);
  return readFile(file);
}

const square = (east, north, side) => [
  [east, north],
  [east + side, north],
  [east + side, north + side],
  [east, north + side],
];
const at = (east, north) => ({
  lat: expect.closeTo(44 + north / 1000, 5),
  lon: expect.closeTo(-70 + east / 1000, 5),
});
const door = (number, street = 'Pier Row') => ({
  'addr:street': street,
  'addr:housenumber': number,
});

const coast = await extractOf(({ node, line, ring, multipolygon }) => {
  node([0, 0], { place: 'town', name: 'Eastport', 'name:fr': 'Port-Est' });
  node([-100, 0], { place: 'village', name: 'Westport' });
  node([1, 1], { amenity: 'restaurant', name: 'Harbor Noodle Bar', ...door('12') });
  node([2, 2], { amenity: 'bench', name: 'In Memory of Ann' });
  node([3, 3], { amenity: 'bar', name: '\u202eThe  Anchor\n' });
  node([-101, 1], door('12'));
  ring(square(4, 0, 2), { building: 'yes', ...door('14 A;16') });
  for (const east of [0, 2, 4, -100]) {
    line(
      [
        [east, 0],
        [east + 2, 0],
      ],
      { highway: 'residential', name: 'Pier Row' },
    );
  }
  line([null, [7, 7], null, null], { highway: 'residential', name: 'Edge Lane' });
  line([null, null], { highway: 'residential', name: 'Lost Lane' });
  const [outer, pond] = [ring(square(10, 10, 10)), ring(square(12, 12, 7))];
  multipolygon([outer, pond, 999], { leisure: 'park', name: 'Pond Park' });
});

describe('places from an extract', () => {
  const imported = importFile('coast.osm.pbf', coast);

  it('gives a venue its address, and finds it by its town in any language', async () => {
    const { find, areas, packs } = await imported;
    expect(areas).toMatchObject([{ name: 'Coast', region: 'Coast', placeCount: 8 }]);
    expect(packs[0].fromOpenStreetMap).toBe(true);
    expect(find('noodle bar, port-est')).toMatchObject([
      { address: '12 Pier Row, Eastport', category: 'amenity', type: 'restaurant', ...at(1, 1) },
    ]);
    expect(find('anchor')).toMatchObject([{ name: 'The Anchor' }]);
    expect(find('memory')).toEqual([]);
  });

  it('makes one street of its ways in each town, with its own houses', async () => {
    const { find } = await imported;
    const streets = find('pier row').map(({ address }) => address);
    expect(streets.sort()).toEqual(['Eastport', 'Westport']);
    expect(find('12 Pier Row, Westport')[0]).toMatchObject(at(-101, 1));
    expect(find('12 Pier Row, Eastport')[0]).toMatchObject(at(1, 1));
    expect(find('14a pier row')[0]).toMatchObject(at(5, 1));
    expect(find('pier row 16')[0]).toMatchObject(at(5, 1));
  });

  it('puts a park on its grass and not in its pond', async () => {
    expect((await imported).find('pond park')).toMatchObject([at(11, 15)]);
  });

  it('keeps what a clipped extract has of a way', async () => {
    const { find } = await imported;
    expect(find('edge lane')).toMatchObject([at(7, 7)]);
    expect(find('lost lane')).toEqual([]);
  });

  it('gives the same id to the same places, hands over shapes and reports progress', async () => {
    const { areas } = await imported;
    const [progress, drawn] = [[], []];
    const again = await importFile('again.osm.pbf', coast, {
      onProgress: (fraction) => progress.push(fraction),
      shapes: { wants: (tags) => tags.leisure === 'park', add: (_, lines) => drawn.push(lines) },
    });
    expect(again.areas).toEqual(areas);
    expect(drawn.map((lines) => lines.map((line) => line.length))).toEqual([[5, 5]]);
    expect(progress.at(0)).toBeLessThan(1);
    expect(progress.at(-1)).toBe(1);
  });

  it('splits a big region into areas named after their towns, losing nothing', async () => {
    const towns = { Northam: 400, Norton: 300, Southam: 0 };
    const big = await extractOf(({ node }) => {
      for (const [name, north] of Object.entries(towns)) {
        node([0, north], { place: 'town', name });
        const stalls = name === 'Southam' ? 15_000 : 6000 + north;
        for (let n = 0; n < stalls; n++) node([n / 1000, north], { shop: 'kiosk', name: `K${n}` });
      }
    });
    const { areas } = await importFile('big.osm.pbf', big);
    expect(areas).toMatchObject([
      { name: 'Southam', placeCount: 15_001 },
      { name: 'Northam, Norton', placeCount: 12_702 },
    ]);
  });

  it('names the cause when the file is no whole extract', async () => {
    expect(await refusalOf('a.pbf', '')).toBe('a.pbf is empty.');
    expect(await refusalOf('a.pbf', '\ufeff<!doctype html><p>404')).toContain('a web page');
    expect(await refusalOf('a.pbf', 'PK\u0003\u0004')).toContain('not an .osm.pbf');
    expect(await refusalOf('a.pbf', coast.subarray(0, -9))).toContain('cut short or damaged');
    const flipped = Buffer.from(coast);
    flipped[200] ^= 0xff;
    expect(await refusalOf('a.pbf', flipped)).toContain('cut short or damaged');
  });
});

describe('places from a JSON file', () => {
  const CAFE = { ...NOODLE_BAR, name: 'Café 1860', display_name: 'Café 1860', type: 'fast_food' };
  const clean = JSON.stringify([NOODLE_BAR, CAFE], null, 2);
  const rewritten = (change) => JSON.stringify([NOODLE_BAR, CAFE].map(change));
  const withKeys = (rename) =>
    rewritten((place) => Object.fromEntries(Object.entries(place).map(([k, v]) => [rename(k), v])));

  it('keeps each place as it was written', async () => {
    const { find, packs, bounds } = await importFile('places.json', clean);
    const { display_name, ...rest } = NOODLE_BAR;
    expect(find('noodle')).toEqual([{ ...rest, address: '12 Pier Row, Eastport' }]);
    expect(packs[0].fromOpenStreetMap).toBe(false);
    expect(bounds).toEqual([-70.2143, 44.1021, -70.2143, 44.1021]);
  });

  it.each(
    Object.entries({
      'a byte-order mark and CRLF': `\ufeff${clean.replaceAll('\n', '\r\n')}\r\n`,
      'decomposed accents': clean.normalize('NFD'),
      'keys in capitals': withKeys((key) => ` ${key.toUpperCase().replace('_', ' ')}`),
      'longer keys': withKeys((key) => ({ lat: 'Latitude', lon: 'lng' })[key] ?? key),
      'numbers as text': rewritten((place) => ({ ...place, lat: ' 44,1021', lon: '−70.2143' })),
      'types in words': clean.replace('fast_food', 'Fast Food').replaceAll('amenity', 'AMENITY'),
      'other fields': rewritten((place) => ({ ...place, place_id: 1, address: { road: 'x' } })),
      'empty rows': JSON.stringify([{}, NOODLE_BAR, null, CAFE, { name: '', lat: null }]),
    }),
  )('gives the same pack with %s', async (_, content) => {
    const { areas } = await importFile('places.json', clean);
    expect((await importFile('Saved.JSON', content)).areas).toEqual(areas);
  });

  it.each([
    [rewritten((p) => ({ ...p, lat: 144 })), 'place 1: "lat" must be a number from -90 to 90'],
    [rewritten((p) => ({ ...p, lon: '-702.143,0' })), '"lon" must be a number'],
    [rewritten((p) => ({ ...p, lat: '' })), 'place 1 has no "lat"'],
    [rewritten((p) => ({ ...p, Lat: 45 })), 'gives "lat" twice'],
    [JSON.stringify([NOODLE_BAR, { ...CAFE, name: null }]), 'place 2 has no "name"'],
    [JSON.stringify({ places: [CAFE] }), 'must hold a list'],
    ['[]', 'must hold a list'],
    ['', 'must hold a list'],
    [clean.slice(0, -20), 'cut short'],
    [clean.replace('},', '}'), 'not valid JSON after place 1'],
    [clean.replace(/\]\s*$/, ',]'), 'A comma too many'],
    [Buffer.from(clean, 'latin1'), 'not in UTF-8'],
    [Buffer.from(`\ufeff${clean}`, 'utf16le'), 'not in UTF-8'],
  ])('names the cause of fault %#', async (content, cause) => {
    expect(await refusalOf('places.json', content)).toContain(cause);
  });

  it("shows people a file's name as a title", async () => {
    const { areas } = await importFile('places.json', clean, { regionName: 'new-york' });
    expect(areas).toMatchObject([{ name: 'New York', region: 'new-york' }]);
  });

  it('imports or explains whatever a field holds', async () => {
    const keys = fc.constantFrom(...Object.keys(CAFE), 'aliases', 'toString');
    await fc.assert(
      fc.asyncProperty(keys, fc.jsonValue({ maxDepth: 2 }), async (key, value) => {
        const outcome = await importFile('any.json', JSON.stringify([{ ...CAFE, [key]: value }]))
          .then(({ packs }) => `imported ${packs[0].places.length}`)
          .catch((error) => error.message);
        expect(outcome).toMatch(new RegExp(`^imported 1$|place 1.*"${key}"`));
      }),
      { seed: 7, numRuns: 150 },
    );
  });
});
