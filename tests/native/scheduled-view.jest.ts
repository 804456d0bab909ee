import { generateKeyPairSync } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY, HOUR } from '@meetup-eta/core';
import { gather } from '../support/gather';
import { lockScreen, storage, system } from './phone';
import { STARTS_AT, savedPlan } from './saved-plan';

const GO_LIVE = STARTS_AT - HOUR;
const scheduledTimes = () => [...lockScreen.scheduled.values()].map(({ at }) => at).sort();

test('with the app closed, the live view appears at go-live with the plan and leave-by alone', async () => {
  const { world, mara, sam, id } = await savedPlan();
  await sam.client.close();
  system.lock();
  await world.advanceTo(GO_LIVE);
  await mara.client.meetups.joinLive(id);
  lockScreen.fireAlarms();
  expect(lockScreen.views.get(id)).toMatchObject({
    headline: '19:00',
    myLabel: 'Leave by',
    myTime: '18:30',
    marks: [],
    staleAt: STARTS_AT / 1000,
  });

  system.unlock();
  await sam.launch();
  await sam.client.meetups.joinLive(id);
  await world.settle();
  expect(lockScreen.views.get(id).marks).toHaveLength(2);
});

test('it follows an edit, an early start, a postponement and a cancellation', async () => {
  const { world, mara, id } = await savedPlan();
  const after = async (action) => {
    await action;
    await world.settle();
    return { showing: lockScreen.views.size, scheduled: scheduledTimes() };
  };
  const { meetups } = mara.client;
  const moveTo = (startsAt) => meetups.edit(id, { startsAt });
  expect(await after(moveTo(STARTS_AT + HOUR))).toEqual({ showing: 0, scheduled: [STARTS_AT] });
  expect(await after(meetups.startNow(id))).toEqual({ showing: 1, scheduled: [] });
  expect(await after(moveTo(STARTS_AT))).toEqual({ showing: 0, scheduled: [GO_LIVE] });
  expect(await after(meetups.end(id))).toEqual({ showing: 0, scheduled: [] });
});

test('a plan that was started early while the app was closed shows on opening', async () => {
  const { world, mara, sam, id } = await savedPlan();
  await sam.client.close();
  await mara.client.meetups.startNow(id);
  await sam.launch();
  await world.settle();
  expect([lockScreen.views.has(id), scheduledTimes()]).toEqual([true, []]);
});

test('one that could not be rescheduled from a pocket is at the next opening', async () => {
  const { world, mara, id } = await savedPlan();
  system.lock();
  await mara.client.meetups.edit(id, { startsAt: STARTS_AT + HOUR });
  await world.settle();
  expect(scheduledTimes()).toEqual([]);
  system.unlock();
  await world.settle();
  expect(scheduledTimes()).toEqual([STARTS_AT]);
});

test('only the two soonest plans take up a view', async () => {
  const { world, mara, sam } = await savedPlan();
  for (const later of [2 * DAY, DAY])
    await gather(world, [mara, sam], { startsAt: STARTS_AT + later });
  await world.settle();
  expect(scheduledTimes()).toEqual([GO_LIVE, GO_LIVE + DAY]);
});

describe('a push-to-start token', () => {
  function apnsSettings() {
    const APNS_KEY_FILE = join(storage.folder, 'AuthKey.p8');
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    writeFileSync(APNS_KEY_FILE, privateKey.export({ type: 'pkcs8', format: 'pem' }));
    const ids = { APNS_KEY_ID: 'ABC123DEFG', APNS_TEAM_ID: 'DEF123GHIJ' };
    return { APNS_KEY_FILE, APNS_BUNDLE_ID: 'org.example.meetupeta', ...ids };
  }

  test.each([
    ['takes over from the schedule on a server with APNs', apnsSettings, []],
    ['changes nothing on a server without', () => ({}), [GO_LIVE]],
  ])('%s', async (_, settings, scheduled) => {
    const { world } = await savedPlan(settings());
    lockScreen.issueToken({ token: 'bb02' });
    await world.settle();
    expect(scheduledTimes()).toEqual(scheduled);
  });
});
