import { onTestFinished } from 'vitest';
import { launchServerHere } from './server-here';
import { World } from './world';

/** A world that lasts as long as the running test. */
export async function startWorld(options) {
  const world = await World.open(launchServerHere, options);
  onTestFinished(() => world.close());
  return world;
}
