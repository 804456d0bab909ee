import { MINUTE } from '@meetup-eta/core';
import { describe, expect, it } from 'vitest';
import { statusesSentBy } from '../../../tests/support/gather';
import { minutesAway } from '../../../tests/support/places';
import { twoFriends } from './scene';

/** Sam is on the way in a browser, and opens the app, which is at `at` or has no location. */
async function handOver(at) {
  const scene = await twoFriends();
  const { world, id, sam } = scene;
  sam.client.sharing.setOff(id);
  const ticket = new URL(await sam.client.account.createHandoffLink()).searchParams.get('ticket');
  const app = await world.addPerson(null, { at });
  await app.client.account.redeemHandoff(ticket);
  app.client.sharing.acceptDestination(id);
  await world.settle();
  return { ...scene, app };
}

describe('a browser and the app that it handed over to', () => {
  it.each([
    ['has another estimate', minutesAway(40)],
    ['has no location', undefined],
  ])('share one steady time when the app %s', async (_, at) => {
    const { world, sam, app, minutesToGo } = await handOver(at);
    const sent = () => statusesSentBy(sam).length + statusesSentBy(app).length;
    expect(sent()).toBeLessThan(8);

    const before = sent();
    const minutesLeft = new Set();
    const each = async () => minutesLeft.add(await minutesToGo());
    await world.pass(5 * MINUTE, { each });
    expect(sent() - before).toBe(5);
    expect([...minutesLeft]).toEqual([expect.toSatisfy((minutes) => minutes > 0)]);
  });

  it('take over from each other', async () => {
    const { world, app, seen } = await handOver(minutesAway(40));
    await app.client.close();
    await world.pass(4 * MINUTE);
    expect(world.clock.now() - (await seen()).updatedAt).toBeLessThanOrEqual(MINUTE);
  });

  it('stay paused when the browser wakes without having heard of it', async () => {
    const { world, id, sam, app, seen } = await handOver(minutesAway(40));
    sam.device.setOnline(false);
    app.client.sharing.pause(id);
    await world.pass(5 * MINUTE);
    sam.device.setOnline(true);
    await world.pass(2 * MINUTE);
    expect(await seen()).toMatchObject({ status: 'paused', etaAt: null });
    expect(sam.client.outbox.myStatus(id).status).toBe('paused');
  });
});
