import { DAY, MINUTE } from '@meetup-eta/core';
import { describe, expect, test } from 'vitest';
import { iso, ok } from './support/person';
import { startLiveMeetup } from './support/server';

const WAYS = {
  PUT: async (person, meetup) => async (status) =>
    (await person.call('PUT', `/meetups/${meetup.id}/status`, status)).body.error?.code,
  socket: async (person, meetup) => {
    const socket = await person.connect(meetup);
    return async (status) => (await socket.share(meetup, status)).error?.code;
  },
};

describe.each(Object.keys(WAYS))('a status by %s', (way) => {
  async function setUp() {
    const { server, host, guest, meetup } = await startLiveMeetup();
    const send = await WAYS[way](guest, meetup);
    const peer = await host.connect(meetup);
    return {
      server,
      send,
      share: (status, times) => send(server.status(status, times)),
      /** Both what is stored and what a peer's socket has made of it. */
      async expectRow(row) {
        expect(await host.rowOf(meetup, guest)).toMatchObject(row);
        const { updatedAt } = await host.rowOf(meetup, guest);
        await expect
          .poll(() => peer.rowOf(meetup, guest))
          .toMatchObject({ status: row.status, updatedAt: Date.parse(updatedAt) });
      },
    };
  }

  test('reaches the group, and one with an equal time wins', async () => {
    const { server, share, expectRow } = await setUp();
    await share('on_the_way', { eta: 12 * MINUTE });
    await expectRow({ status: 'on_the_way', etaAt: iso(server.clock.now() + 12 * MINUTE) });
    await share('waiting');
    await expectRow({ status: 'waiting', etaAt: null });
  });

  test.each(['arrived', 'paused'])('stores no time for %s', async (status) => {
    const { share, expectRow } = await setUp();
    await share(status, { eta: MINUTE });
    await expectRow({ status, etaAt: null });
  });

  test('that is older than the stored one is accepted and ignored', async () => {
    const { share, expectRow } = await setUp();
    await share('paused');
    expect(await share('on_the_way', { age: 1 })).toBeUndefined();
    expect(await share('arrived', { age: 1 })).toBeUndefined();
    await expectRow({ status: 'paused' });
  });

  test('observed before the join keeps its age and does not lose to it', async () => {
    const { server, share, expectRow } = await setUp();
    await share('on_the_way', { age: 2 * MINUTE });
    await expectRow({ status: 'on_the_way', updatedAt: iso(server.clock.now() - 2 * MINUTE) });
  });

  test('from a fast clock is capped, so it cannot block later ones', async () => {
    const { server, share, expectRow } = await setUp();
    await share('on_the_way', { age: -10 * MINUTE });
    await expectRow({ status: 'on_the_way', updatedAt: iso(server.clock.now()) });
    await share('arrived');
    await expectRow({ status: 'arrived' });
  });

  test('with a position, an unknown word or an absurd time is refused', async () => {
    const { server, send, expectRow } = await setUp();
    const good = server.status('on_the_way');
    for (const bad of [
      { lat: 51.5, lon: -0.1 },
      { status: 'flying' },
      { etaAt: 'soon' },
      { etaAt: iso(server.clock.now() + 400 * DAY) },
      { etaAt: '9999-12-31T23:59:59-23:00' },
    ]) {
      expect(await send({ ...good, ...bad })).toBe('invalid_request');
    }
    await expectRow({ status: 'waiting' });
  });
});

test('statuses that share a commit keep their order, and a refused one spoils no other', async () => {
  const { server, host, guest, meetup } = await startLiveMeetup();
  const foreign = await host.hostNow();
  const socket = await guest.connect();
  const answers = await Promise.all([
    socket.share(meetup, server.status('arrived')),
    socket.share(foreign, server.status('paused')),
    socket.share(meetup, server.status('on_the_way')),
  ]);
  expect(answers.map(({ type }) => type)).toEqual(['ack', 'refused', 'ack']);
  expect((await guest.rowOf(meetup)).status).toBe('on_the_way');
});

test('one status is kept for a member, never a history', async () => {
  const { server, host, meetup } = await startLiveMeetup(0);
  for (const eta of [3, 2, 1]) ok(await host.share(meetup, 'on_the_way', { eta: eta * MINUTE }));
  await server.restart();
  expect(await server.query('select "etaAt" from live_status')).toEqual([
    { etaAt: server.clock.now() + MINUTE },
  ]);
});
