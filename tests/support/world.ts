import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SimulatedDevice } from '../../demo/device';
import { NOODLE_BAR } from './places';
import { untilQuiet } from './quiet';
import { TestClock } from './test-clock';

/**
 * A real server and any number of real clients on simulated devices, all on one clock that only
 * the test moves. Vitest gets one from `startWorld`, and Jest from `startWorldApart`.
 */
export class World {
  people = [];
  dataDir = mkdtempSync(join(tmpdir(), 'meetup-eta-'));

  /** `prepare` may fill the data folder before the server starts. */
  static async open(launchServer, { now, env, prepare } = {}) {
    const world = new World();
    world.clock = new TestClock(now);
    world.launchServer = launchServer;
    world.env = {
      PORT: '0',
      DATA_DIR: world.dataDir,
      PHOTON_URL: 'off',
      MAP_STYLE_URL: 'off',
      ...env,
    };
    await prepare?.(world.dataDir);
    await world.startServer();
    return world;
  }

  /** After `server.close()`, starts it again at the same address. */
  async startServer() {
    this.server = await this.launchServer(this.env, this.clock.now());
    this.url = this.server.url;
    this.env.PORT = new URL(this.url).port;
  }

  /**
   * A device with the app running, onboarded unless `name` is null. `setUp` gets the device before
   * the app starts, and `clockError` is how far ahead its clock is.
   */
  async addPerson(name, { at, setUp, clockError = 0, url = this.url } = {}) {
    const clock = {
      now: () => this.clock.now() + clockError,
      after: (delay, task) => this.clock.after(delay, task),
    };
    const device = new SimulatedDevice({ clock, recordsTraffic: true });
    device.places = [NOODLE_BAR];
    if (at) device.location.moveTo(at);
    setUp?.(device);
    const person = {
      name,
      device,
      client: await device.launch(url),
      /** Closes the app if it is running, and opens it. */
      relaunch: async () => {
        await person.client.close();
        person.client = await device.launch(url);
        await this.settle();
      },
    };
    const avatarId = this.people.push(person) % 24;
    if (name !== null) await person.client.identity.setProfile({ displayName: name, avatarId });
    await this.settle();
    return person;
  }

  settle() {
    return untilQuiet(this.people.map(({ device }) => device.network));
  }

  /** One jump, as when every device has slept, followed by the server's minute job. */
  async advance(duration) {
    await this.settle();
    await this.server.setTime(this.clock.now() + duration);
    this.clock.advance(duration);
    await this.settle();
    await this.server.runMinuteJob();
    await this.settle();
  }

  advanceTo(time) {
    return this.advance(new Date(time).getTime() - this.clock.now());
  }

  /** Lives through a stretch of time, beat by beat. `each` runs after every step. */
  async pass(duration, { step = 30_000, each } = {}) {
    for (let passed = step; passed <= duration; passed += step) {
      await this.advance(step);
      await each?.(passed);
    }
    await this.settle();
  }

  async close() {
    await Promise.all(this.people.map(({ client }) => client.close()));
    await this.server.close();
    rmSync(this.dataDir, { recursive: true, force: true });
  }
}
