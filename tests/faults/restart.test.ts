import { SECOND } from '@meetup-eta/core';
import { expect, it, vi } from 'vitest';
import { gather } from '../support/gather';
import { startWorld } from '../support/start-world';

const PEOPLE = 40;
const STEP = SECOND / 5;

it('after a restart, devices come back spread over seconds, and all of them do', async () => {
  const world = await startWorld();
  for (let count = 0; count < PEOPLE; count++) await world.addPerson(`Guest ${count}`);
  await gather(world, world.people);
  const connected = () => world.people.filter(({ client }) => client.socket.isReady).length;
  const openings = world.people.map(({ device }) => vi.spyOn(device.network, 'openSocket'));
  const opened = () => openings.reduce((sum, { mock }) => sum + mock.calls.length, 0);
  expect(connected()).toBe(PEOPLE);

  await world.server.close();
  await expect.poll(connected).toBe(0);
  await world.startServer();
  const perStep = [];
  for (let passed = 0; passed < 3 * SECOND; passed += STEP) {
    const before = opened();
    await world.advance(STEP);
    perStep.push(opened() - before);
  }

  await expect.poll(connected).toBe(PEOPLE);
  expect(opened()).toBe(PEOPLE);
  // By chance alone, either fails less than once in a billion runs.
  expect(Math.max(...perStep)).toBeLessThan(PEOPLE / 2);
  expect(perStep.filter(Boolean).length).toBeGreaterThan(5);
});
