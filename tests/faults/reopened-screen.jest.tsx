import { meetupLink, startApps } from '../acceptance/app';
import { gather } from '../support/gather';
import { minutesAway } from '../support/places';

test('a meetup screen left and reopened three times has one watcher, socket and live view', async () => {
  const { world, openApp } = await startApps();
  const sam = await world.addPerson('Sam', { at: minutesAway(20) });
  const { location, network, liveViews } = sam.device;
  const starts = [
    jest.spyOn(location, 'watch'),
    jest.spyOn(network, 'openSocket'),
    jest.spyOn(sam.client.ports.liveView, 'start'),
  ];
  const { id } = await gather(world, [sam]);
  const app = openApp(sam, meetupLink(id));
  await app.findRow(/^Sam, Waiting/);
  const startCounts = () => starts.map(({ mock }) => mock.calls.length);
  const before = startCounts();

  for (let round = 0; round < 3; round++) {
    await app.tap('Back');
    expect(app.queryByRole('button', { name: /^Sam, Waiting/ })).toBeNull();
    await app.tap(/Harbor Noodle Bar/);
    await app.findRow(/^Sam, Waiting/);
  }
  expect([location.watchers.size, network.sockets.size, liveViews.size]).toEqual([1, 1, 1]);
  expect(startCounts()).toEqual(before);
});
