import { device } from '../../apps/app/src/platform/device';
import { system } from './phone';

test('the client is told of real changes alone, since each makes it reconnect', () => {
  const told = [];
  const stop = device.onChange(() =>
    told.push([device.isOnline(), device.isInForeground(), device.formats().timeZone]),
  );

  system.connect(true, 'WIFI');
  system.connect(true, 'WIFI');
  system.showPrompt();
  system.unlock();
  expect(told).toEqual([]);

  system.connect(true, 'CELLULAR');
  system.connect(false);
  system.lock();
  system.timeZone = 'America/New_York';
  system.unlock();
  stop();
  system.connect(true);
  expect(told).toEqual([
    [true, true, 'UTC'],
    [false, true, 'UTC'],
    [false, false, 'UTC'],
    [false, true, 'America/New_York'],
  ]);
});

test("a zone that the engine refuses gives way to the engine's own", () => {
  const stop = device.onChange(() => {});
  system.timeZone = 'Nowhere/Unknown';
  system.unlock();
  stop();
  expect(device.formats().timeZone).toBe(new Intl.DateTimeFormat().resolvedOptions().timeZone);
});
