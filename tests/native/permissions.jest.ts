import { location } from '../../apps/app/src/platform/location';
import { notifier } from '../../apps/app/src/platform/notifier';
import { openSystemSettings } from '../../apps/app/src/platform/system-settings';
import { NOODLE_BAR } from '../support/places';
import { gps, notifications, resetPhone, system } from './phone';

afterEach(resetPhone);

describe.each([
  ['location', location, gps],
  ['notifications', notifier, notifications],
])('permission for %s', (_, port, part) => {
  test('is read without a prompt', async () => {
    expect(await port.permission()).toBe('undetermined');
    expect(part.permission.prompts).toBe(0);
  });

  test.each(['granted', 'denied'])('is %s when the person says so', async (answer) => {
    part.permission.answer = answer;
    expect(await port.requestPermission()).toBe(answer);
    expect(await port.permission()).toBe(answer);
    expect(part.permission.prompts).toBe(1);
  });

  test('can be asked for while Android says "denied" but would still ask', async () => {
    part.permission.status = 'denied';
    expect(await port.permission()).toBe('undetermined');
    expect(await port.requestPermission()).toBe('granted');
  });
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])("with Android's location switch off, agreeing (%s) gives %s", async (agrees, result) => {
  system.runAs('android');
  gps.permission.set('granted');
  Object.assign(gps, { switchedOn: false, agreesToSwitchOn: agrees });
  expect(await location.permission()).toBe('undetermined');
  expect(await location.requestPermission()).toBe(result);
});

test('one fix never prompts, and is null without permission or signal', async () => {
  expect(await location.current()).toBeNull();
  gps.permission.set('granted');
  expect(await location.current()).toBeNull();
  expect(gps.permission.prompts).toBe(0);

  await gps.moveTo(NOODLE_BAR, { accuracy: 65, at: 1000 });
  const fix = await location.current();
  expect(fix).toEqual({ position: expect.anything(), accuracy: 65, takenAt: 1000 });
  expect(() => JSON.stringify(fix)).toThrow('never leaves');
});

test('exact alarms are reported as refused until they are allowed in Settings', async () => {
  notifications.exactAlarms = false;
  expect(await notifier.scheduler.isExact()).toBe(false);
  await openSystemSettings('exactAlarms');
  expect(await notifier.scheduler.isExact()).toBe(true);
});
