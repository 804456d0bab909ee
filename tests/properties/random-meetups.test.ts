import { isFailure } from '@meetup-eta/client';
import { MINUTE } from '@meetup-eta/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { gather } from '../support/gather';
import { launchServerHere } from '../support/server-here';
import { World } from '../support/world';
import { anyStep, perform } from './actions';
import { viewOnDevice, viewOnServer } from './server-view';

const NAMES = ['Amber-Name', 'Basil-Name', 'Cedar-Name', 'Dahlia-Name'];

function expectNothingLeaked(scene, person, received) {
  for (const other of scene.world.people.filter((each) => each !== person)) {
    expect(received).not.toContain(other.client.identity.profileId);
    if (!scene.told.has(`${person.name} of ${other.name}`))
      expect(received).not.toContain(other.name);
  }
  expect(received).not.toContain('"changes"');
}

function expectAgreement({ id }, { client }, view) {
  const cached = client.meetups.get(id);
  if (!view || view.meetup.endedAt) {
    expect([undefined, 'ended', 'expired']).toContain(cached?.meetup.state);
    return;
  }
  expect(viewOnDevice(id, client)).toEqual(view);
}

async function play(minutesAhead, steps, tally) {
  const world = await World.open(launchServerHere);
  try {
    for (const name of NAMES) await world.addPerson(name);
    const { people } = world;
    const startsAt = world.clock.now() + minutesAhead * MINUTE;
    const scene = {
      world,
      ...(await gather(world, [people[0]], { startsAt })),
      joined: new Set(minutesAhead <= 60 ? [people[0]] : []),
      told: new Set(),
      other: (client, pick) => people.filter((each) => each.client !== client)[pick % 3],
    };

    for (const step of steps) {
      const joinedBefore = new Set(scene.joined);
      for (const person of people) person.readUpTo = person.device.network.traffic.length;
      await Promise.resolve(perform(step, scene)).catch((error) => {
        if (!isFailure(error)) throw error;
      });
      await world.settle();

      const views = await Promise.all(
        people.map(({ client }) => viewOnServer(world, scene.id, client)),
      );
      const current = views.filter((view) => view && !view.meetup.endedAt);
      if (current.length === 0) scene.joined.clear();
      else expect(current.filter(({ me }) => me.role === 'host')).toHaveLength(1);

      for (const [index, person] of people.entries()) {
        const { traffic, sockets } = person.device.network;
        expect(views[index]?.participants.length ?? 0).toBe(
          scene.joined.has(person) ? scene.joined.size : 0,
        );
        if (sockets.size > 0) expectAgreement(scene, person, views[index]);
        if (scene.joined.has(person) || joinedBefore.has(person)) continue;
        const received = traffic
          .slice(person.readUpTo)
          .filter(({ direction }) => direction === 'received');
        expectNothingLeaked(scene, person, received.map(({ text }) => text).join());
        if (scene.joined.size > 0 && received.length > 0) tally.outsidersChecked++;
      }
    }
  } finally {
    await world.close();
  }
}

it('leaks nothing, has one host and keeps clients in step, whatever people do', async () => {
  const tally = { outsidersChecked: 0 };
  const runs = Number(process.env.PROPERTY_RUNS ?? 12);
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(30, 80),
      fc.array(anyStep, { minLength: 30, maxLength: 40 }),
      (minutesAhead, steps) => play(minutesAhead, steps, tally),
    ),
    { seed: 2027, numRuns: runs, endOnFailure: true },
  );
  expect(tally.outsidersChecked).toBeGreaterThan(runs);
}, 600_000);
