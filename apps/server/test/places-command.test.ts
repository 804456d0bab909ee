import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { writeBundledPlaces } from '@meetup-eta/travel/places';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { worldPlaces } from '../../../scripts/build-places/world-places';
import { buildServer } from '../../../scripts/build-server';
import { NOODLE_BAR } from '../../../tests/support/places';

let dist = '';

// Laid out as the package is, and inside the checkout so that the native modules resolve.
beforeAll(async () => {
  const cache = join(import.meta.dirname, '../../../node_modules/.cache');
  await mkdir(cache, { recursive: true });
  dist = await mkdtemp(join(cache, 'places-command-'));
  await buildServer(join(dist, 'server'));
  await writeFile(join(dist, 'places.json'), writeBundledPlaces(worldPlaces()));
  await writeFile(join(dist, 'coast.json'), JSON.stringify([NOODLE_BAR]));
  await run('region', 'add', join(dist, 'coast.json'));
});
afterAll(() => rm(dist, { recursive: true }));

function run(...args) {
  const env = { ...process.env, DATA_DIR: join(dist, 'data') };
  return promisify(execFile)(process.execPath, [join(dist, 'server/main.js'), ...args], { env });
}

async function places(...words) {
  const { stdout } = await run('places', ...words);
  return stdout.split('\n').flatMap((line) => (line ? [JSON.parse(line)] : []));
}

describe('meetup-eta places', () => {
  it("prints a region's place as its file had it", async () => {
    expect(await places('harbor', 'nodle')).toEqual([NOODLE_BAR]);
  });

  it.each([
    ['portland', 'Portland, Oregon, United States'],
    ['Portland, ME', 'Portland, Maine, United States'],
    ['vaduz', 'Vaduz, Liechtenstein'],
    ['muc', 'Munich Airport (MUC), Munich, Germany'],
  ])('puts the best-known match for "%s" first', async (text, display_name) => {
    expect((await places(text))[0]).toMatchObject({ display_name });
  });

  it('takes southern coordinates for a spot and not for an option', async () => {
    expect(await places('-33.8568,', '151.2153')).toMatchObject([{ lat: -33.8568, lon: 151.2153 }]);
  });

  it('prints no place when none matches, and fails with the reason for a short link', async () => {
    expect(await places('qqqq zzzz')).toEqual([]);
    await expect(places('https://maps.app.goo.gl/AbC')).rejects.toMatchObject({
      code: 1,
      stdout: '',
      stderr: expect.stringMatching(/^A short link holds no coordinates.*\n$/),
    });
  });
});
