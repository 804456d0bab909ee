import { describe, expect, it } from 'vitest';
import { NOODLE_BAR } from '../../../../tests/support/places';
import { areasNamed, placeFinderOf } from '../../src/places';
import {
  ANCHOR,
  addPlaces,
  FERRY_CAFE,
  names,
  openPicker,
  packFetches,
  silenceWarnings,
  type,
} from './picker';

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
    expect((await type(finder, 'noodle')).results).toEqual([]);
  });

  it('keeps nothing of a download during which local data was deleted', async () => {
    const { finder, device, person } = await openPicker({ regions: two });
    const { fetch } = device.network;
    device.network.fetch = async (...request) => {
      device.network.fetch = fetch;
      const response = await fetch(...request);
      await person.client.account.eraseEverything();
      return response;
    };
    await finder.downloadArea(idOf(finder, 'coast'));
    expect(packFetches(device)).toHaveLength(1);
    expect(device.storage.files.size).toBe(0);
    expect(finder.state.areas.list).toMatchObject([
      { status: 'available' },
      { status: 'available' },
    ]);
  });

  it('keeps nothing of a pack that was being written when local data was deleted', async () => {
    const { finder, device, person } = await openPicker({ regions: two });
    const { files } = person.client.ports;
    const write = files.write.bind(files);
    files.write = (...file) => person.client.account.eraseEverything().then(() => write(...file));
    await finder.downloadArea(idOf(finder, 'coast'));
    expect(device.storage.files.size).toBe(0);
  });
});
