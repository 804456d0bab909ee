import { DAY, HOUR, MINUTE, SECOND } from '@meetup-eta/core';
import { describe, expect, test } from 'vitest';
import { TestClock } from '../../../tests/support/test-clock';
import { HEAD_START } from '../src/push/queue';
import { apnsError, pushEnvironment, startStandIns } from './push/stand-ins';
import { ok } from './support/person';
import { startTestServer, TestServer } from './support/server';

const PHONE = { kind: 'apns', token: 'a1' };
const formats = { locale: 'en-GB', timeZone: 'Europe/London' };

async function setUp(target = PHONE) {
  const clock = new TestClock();
  const { apns, network } = await startStandIns(clock);
  const options = { clock, pushNetwork: network };
  const server = await startTestServer(pushEnvironment(), options);
  const host = await server.addPerson('Mara');
  const meetup = await host.plan();
  const [guest] = await server.addMembers(meetup, 1);
  const register = async (body) => ok(await guest.call('PUT', '/me/push-targets', body)).accepted;
  expect(await register(target)).toBe(true);
  return { server, options, apns, host, guest, meetup, register };
}

describe('an alert', () => {
  test('is pushed once across a restart and two servers, and the inbox does not repeat it', async () => {
    const { server, options, apns, host, guest, meetup } = await setUp();
    ok(await host.edit(meetup, { note: 'Side door' }));
    await server.restart();
    const second = await TestServer.start(server.env, options);
    for (const wait of [HEAD_START, HOUR]) await Promise.all([server.pass(wait), second.pass(0)]);
    expect(apns.pushes).toHaveLength(1);
    expect(await guest.noticeKinds()).toEqual([]);
  });

  test('goes out by itself, unless an open app has shown it first', async () => {
    const { server, apns, host, guest, meetup } = await setUp();
    ok(await host.edit(meetup, { note: 'Side door' }));
    const [shown] = (await guest.me()).notices;
    ok(await guest.call('POST', '/me/notices/clear', { ids: [shown.id] }));
    ok(await host.edit(meetup, { title: 'Dinner' }));
    server.clock.advance(HEAD_START);
    await expect.poll(() => apns.pushes).toHaveLength(1);
    await server.pass(HOUR);
    expect(apns.pushes.map(({ payload }) => payload.aps.alert.body)).toEqual([
      'The host changed the title.',
    ]);
  });

  test('waits longer after each failure, and stays in the inbox meanwhile', async () => {
    const { server, apns, host, guest, meetup } = await setUp();
    for (const _ of [1, 2]) apns.answerNext(apnsError(429, 'TooManyRequests'));
    ok(await host.edit(meetup, { note: 'Side door' }));
    await server.pass(HEAD_START);
    await server.pass(9 * SECOND);
    expect(apns.requests).toBe(1);
    expect(await guest.noticeKinds()).toEqual(['edited']);
    for (const _ of [1, 2, 3]) await server.pass(2 * MINUTE);
    expect([apns.requests, apns.pushes.length]).toEqual([3, 1]);
  });

  test('to a dead address is left to the inbox, and the address is forgotten', async () => {
    const { server, apns, host, guest, meetup } = await setUp();
    apns.answerNext(apnsError(410, 'Unregistered'));
    ok(await host.edit(meetup, { note: 'Side door' }));
    await server.pass(HEAD_START);
    expect(await server.query('select id from push_targets')).toEqual([]);
    expect(await guest.noticeKinds()).toEqual(['edited']);
  });

  test('that says "it is live" is dropped once it no longer is', async () => {
    const { server, apns, host, meetup } = await setUp();
    for (const action of ['start', 'end']) ok(await host.act(meetup, action));
    await server.pass(HEAD_START);
    expect(apns.pushes.map(({ payload }) => payload.aps.alert.body)).toEqual([
      'The host cancelled this plan.',
    ]);
  });

  test("never reaches a device's next identity", async () => {
    const { server, apns, host, meetup } = await setUp();
    ok(await host.edit(meetup, { note: 'Side door' }));
    ok(await (await server.addPerson()).call('PUT', '/me/push-targets', PHONE));
    await server.pass(HEAD_START);
    expect(apns.pushes).toEqual([]);
  });
});

test('an address that this server cannot reach is declined and not stored', async () => {
  const server = await startTestServer();
  const answer = await (await server.addPerson()).call('PUT', '/me/push-targets', PHONE);
  expect(ok(answer)).toEqual({ accepted: false });
  expect(await server.query('select id from push_targets')).toEqual([]);
});

describe('a live view', () => {
  const START = { kind: 'live_view_start', token: 'b2', formats };
  const viewsOf = ({ pushes }) =>
    pushes.map(({ payload: { aps } }) => ({ event: aps.event, ...aps['content-state'] }));

  test('starts at go-live, and shows only the plan until its owner joins', async () => {
    const { server, apns, host, meetup, register } = await setUp(START);
    await server.pass(DAY - HOUR);
    ok(await host.join(meetup));
    await server.pass(HEAD_START);
    await register({ kind: 'live_view', token: 'c3', formats, meetupId: meetup.id });
    await server.pass(0);
    ok(await host.share(meetup, 'arrived'));
    await server.pass(10 * MINUTE);
    expect(viewsOf(apns)).toMatchObject([
      { event: 'start', headline: '18:00', marks: [], compactCount: '' },
    ]);
  });

  test('gets changes gathered, and ends with nothing in it when its owner is removed', async () => {
    const { server, apns, host, guest, meetup, register } = await setUp(START);
    ok(await host.act(meetup, 'start'));
    for (const member of [host, guest]) ok(await member.join(meetup));
    ok(await guest.share(meetup, 'arrived'));
    await register({ kind: 'live_view', token: 'c3', formats, meetupId: meetup.id });
    await server.pass(0);

    for (const minutes of [10, 11, 12])
      ok(await host.share(meetup, 'on_the_way', { eta: minutes * MINUTE }));
    for (const _ of [1, 2, 3]) await server.pass(30 * SECOND);
    ok(await host.remove(meetup, guest));
    for (const _ of [1, 2]) await server.pass(30 * SECOND);
    expect(viewsOf(apns)).toMatchObject([
      { event: 'update', headline: '~18:12', counts: '1 here · 1 on the way' },
      { event: 'end', destination: '', marks: [] },
    ]);
  });
});
