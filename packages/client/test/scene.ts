import { gather, rowOf } from '../../../tests/support/gather';
import { minutesAway } from '../../../tests/support/places';
import { startWorld } from '../../../tests/support/start-world';

export function withoutLocation({ location }) {
  location.state = 'denied';
}

/** Mara hosts, without location. Sam, whom the tests follow, is 22 minutes away unless told otherwise. */
export async function twoFriends({ plan, world: worldOptions, ...samOptions } = {}) {
  const world = await startWorld(worldOptions);
  const mara = await world.addPerson('Mara', { setUp: withoutLocation });
  const sam = await world.addPerson('Sam', { at: minutesAway(22), ...samOptions });
  const { id, code } = await gather(world, [mara, sam], plan);

  /** Sam's row on Mara's device, once everything sent has come through. */
  const seen = async () => {
    await world.settle();
    return rowOf(sam, { seenBy: mara, in: id });
  };
  const minutesToGo = async () => {
    const { etaAt, updatedAt } = await seen();
    return etaAt && (etaAt - updatedAt) / 60_000;
  };
  return { world, mara, sam, id, code, seen, minutesToGo, gps: sam.device.location };
}
