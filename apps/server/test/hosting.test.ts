import { DAY, HOUR, MINUTE } from '@meetup-eta/core';
import { describe, expect, test } from 'vitest';
import { iso, ok, outcomeOf, PLACE } from './support/person';
import { startLiveMeetup, startPlan } from './support/server';

const metresNorth = (metres) => ({ destLat: PLACE.destLat + metres / 111_320 });

describe('leaving', () => {
  test('hands over to the earliest joiner, and rejoining does not take the role back', async () => {
    const { host, guests, meetup } = await startPlan(3);
    ok(await host.act(meetup, 'start'));
    for (const member of [host, guests[2], guests[1]]) ok(await member.join(meetup));
    ok(await host.act(meetup, 'leave'));
    expect(await guests[2].noticeKinds()).toEqual(['now_host', 'went_live']);
    expect(ok(await host.join(meetup))).toMatchObject({
      meetup: { hostId: guests[2].profileId },
      me: { role: 'participant' },
    });
  });

  test('hands a plan to the earliest saver', async () => {
    const { host, guests, meetup } = await startPlan(3);
    ok(await host.act(meetup, 'leave'));
    expect(await guests[0].view(meetup)).toMatchObject({ me: { role: 'host' }, savedCount: 2 });
  });

  test('by all at once ends the meetup', async () => {
    const { server, host, guests, meetup } = await startLiveMeetup(3);
    await Promise.all([host, ...guests].map(async (each) => ok(await each.act(meetup, 'leave'))));
    expect(outcomeOf(await server.preview(meetup))).toBe('410 ended');
  });

  test('with "Can\'t make it" tells only those who could already see you', async () => {
    const { host, guests, meetup } = await startPlan(3);
    const [joiner, saver, bystander] = guests;
    ok(await host.act(meetup, 'start'));
    for (const member of [host, joiner]) ok(await member.join(meetup));
    for (const each of [saver, joiner])
      ok(await each.act(meetup, 'leave', { reason: 'cant_make_it' }));
    expect((await host.me()).notices).toMatchObject([
      { kind: 'cant_make_it', displayName: 'Guest 1' },
    ]);
    expect(await bystander.noticeKinds()).toEqual(['went_live']);
    expect(await saver.noticeKinds()).toEqual([]);
  });
});

describe("the host's controls", () => {
  test('a removed member is told, and cannot come back', async () => {
    const { host, guest, meetup } = await startLiveMeetup();
    ok(await host.remove(meetup, guest));
    ok(await host.remove(meetup, guest));
    expect(await guest.noticeKinds()).toEqual(['removed']);
    expect(outcomeOf(await guest.join(meetup))).toBe('403 removed');
    expect(outcomeOf(await host.remove(meetup, host))).toBe('400 invalid_request');
  });

  test('naming a saver is answered like naming a stranger', async () => {
    const { server, host, guest, meetup } = await startPlan();
    const stranger = await server.addPerson();
    const handOver = ({ profileId }) =>
      host.call('PUT', `/meetups/${meetup.id}/host`, { profileId });
    expect((await host.remove(meetup, guest)).body).toEqual(
      (await host.remove(meetup, stranger)).body,
    );
    expect((await handOver(guest)).body).toEqual((await handOver(stranger)).body);
  });

  test('handing over moves the role and its powers', async () => {
    const { host, guest, meetup } = await startLiveMeetup();
    const { profileId } = guest;
    const view = ok(await host.call('PUT', `/meetups/${meetup.id}/host`, { profileId }));
    expect(view.participants.map(({ role }) => role)).toEqual(['participant', 'host']);
    expect(await guest.noticeKinds()).toEqual(['now_host']);
    expect(outcomeOf(await host.act(meetup, 'end'))).toBe('403 not_host');
  });

  test('"Start now" makes a plan live, keeps its time and tells the savers once', async () => {
    const { server, host, guest, meetup } = await startPlan();
    ok(await host.act(meetup, 'start'));
    const started = ok(await host.act(meetup, 'start')).meetup;
    expect(started).toMatchObject({ state: 'live', startsAt: meetup.startsAt });
    await server.pass(DAY);
    expect(await guest.noticeKinds()).toEqual(['went_live']);
    expect(await host.noticeKinds()).toEqual([]);
  });

  test('extending adds an hour, once for a repeated call, and a day at most', async () => {
    const { host, meetup } = await startLiveMeetup(0);
    const { expiresAt } = meetup;
    ok(await host.act(meetup, 'extend', { expiresAt }));
    const extended = ok(await host.act(meetup, 'extend', { expiresAt })).meetup;
    expect(Date.parse(extended.expiresAt) - Date.parse(expiresAt)).toBe(HOUR);
    for (let hours = 1; hours < 24; hours++) ok(await host.act(meetup, 'extend'));
    expect(outcomeOf(await host.act(meetup, 'extend'))).toBe('409 limit_reached');
  });

  test('cancelling a plan tells the savers, and ending a meetup that has begun tells nobody', async () => {
    const { host, guest, meetup } = await startPlan();
    const begun = await host.hostNow();
    ok(await guest.join(begun));
    for (const each of [meetup, begun]) ok(await host.act(each, 'end'));
    expect((await guest.me()).notices).toMatchObject([{ kind: 'cancelled', meetupId: meetup.id }]);
  });
});

describe('editing', () => {
  test('one field changes no other, and the members are told which', async () => {
    const { host, guest, meetup } = await startPlan(1, { title: 'Dinner', note: 'Side door' });
    expect(ok(await host.edit(meetup, { note: '' })).meetup).toEqual({ ...meetup, note: null });
    ok(await host.edit(meetup, { title: 'Dinner', startsAt: meetup.startsAt, arrivalRadius: 200 }));
    expect((await guest.me()).notices).toMatchObject([{ kind: 'edited', parts: ['note'] }]);
    expect(await host.noticeKinds()).toEqual([]);
  });

  test('a refused edit changes nothing', async () => {
    const { server, host, meetup } = await startPlan(0);
    const edit = { note: 'New', startsAt: iso(server.clock.now()) };
    expect(outcomeOf(await host.edit(meetup, edit))).toBe('400 too_soon');
    expect((await host.view(meetup)).meetup).toEqual(meetup);
  });

  test('a live meetup moved over an hour ahead is scheduled again, with nobody joined', async () => {
    const { server, host, guest, meetup } = await startLiveMeetup();
    const startsAt = server.clock.now() + 2 * HOUR;
    ok(await host.edit(meetup, { startsAt: iso(startsAt) }));
    expect(await guest.view(meetup)).toMatchObject({
      meetup: { state: 'scheduled', mode: 'scheduled', expiresAt: iso(startsAt + 4 * HOUR) },
      participants: [],
    });
    expect(outcomeOf(await guest.share(meetup, 'paused'))).toBe('409 not_live');
    await server.pass(HOUR);
    expect(ok(await guest.join(meetup)).participants).toHaveLength(1);
    expect(await guest.noticeKinds()).toEqual(['edited', 'went_live']);
  });

  test('a plan moved to within the hour goes live', async () => {
    const { server, host, guest, meetup } = await startPlan();
    const edited = ok(await host.edit(meetup, { startsAt: iso(server.clock.now() + HOUR) }));
    expect(edited.meetup.state).toBe('live');
    expect(await guest.noticeKinds()).toEqual(['edited', 'went_live']);
  });

  test('small moves add up, and past 75 m reset arrivals and times', async () => {
    const { host, guests, meetup } = await startLiveMeetup(2);
    ok(await host.share(meetup, 'arrived'));
    ok(await guests[0].share(meetup, 'on_the_way', { eta: MINUTE }));
    ok(await guests[1].share(meetup, 'paused'));
    expect(ok(await host.edit(meetup, metresNorth(50))).participants[0].status).toBe('arrived');
    expect(ok(await host.edit(meetup, metresNorth(100))).participants).toMatchObject([
      { status: 'waiting' },
      { status: 'on_the_way', etaAt: null },
      { status: 'paused' },
    ]);
  });

  test('what was observed before a move brings no arrival or time for the new place', async () => {
    const { server, host, guests, meetup } = await startLiveMeetup(2);
    await server.pass(5 * MINUTE);
    ok(await host.edit(meetup, metresNorth(500)));
    ok(await guests[0].share(meetup, 'arrived', { age: MINUTE }));
    ok(await guests[1].share(meetup, 'on_the_way', { age: MINUTE, eta: MINUTE }));
    expect(await guests[0].rowOf(meetup)).toMatchObject({ status: 'waiting' });
    expect(await guests[1].rowOf(meetup)).toMatchObject({ status: 'on_the_way', etaAt: null });
  });

  test('a move to another zone keeps the instant and takes that zone', async () => {
    const { host, meetup } = await startPlan(0);
    const moved = ok(await host.edit(meetup, { destLat: 40.7, destLon: -74 })).meetup;
    expect(moved).toMatchObject({ timeZone: 'America/New_York', startsAt: meetup.startsAt });
  });
});
