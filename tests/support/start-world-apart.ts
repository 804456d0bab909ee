import { launchServerApart } from './server-apart';
import { World } from './world';

const worlds = [];

afterEach(async () => {
  for (const world of worlds.splice(0)) await world.close();
});

/** For Jest: a world that lasts as long as the running test. */
export async function startWorldApart(options) {
  const world = await World.open(launchServerApart, options);
  worlds.push(world);
  return world;
}
