import { createClient } from '@meetup-eta/client';
import { createPorts } from '../../apps/app/src/platform/ports';
import { SimulatedNetwork } from '../../demo/device/network';
import { resetPhone } from './phone';

const realNow = Date.now;

afterEach(() => {
  Date.now = realNow;
  resetPhone();
});

/**
 * Puts the real client on the phone's real adapters into a world. Its traffic is recorded, and
 * none of its timers fires while the screen is locked, as on Android.
 */
export async function addPhone(world, name) {
  Date.now = () => world.clock.now();
  const network = new SimulatedNetwork(true);
  const launch = () => {
    const ports = createPorts(world.url);
    const after = (delay, task) =>
      world.clock.after(delay, () => ports.device.isInForeground() && task());
    const clock = { ...ports.clock, after };
    return createClient({ serverUrl: world.url, ports: { ...ports, clock, network } });
  };
  const person = {
    device: { network },
    client: await launch(),
    async launch() {
      person.client = await launch();
    },
  };
  world.people.push(person);
  await person.client.identity.setProfile({ displayName: name, avatarId: 5 });
  await world.settle();
  return person;
}
