import { Writable } from 'node:stream';
import { startServer } from '@meetup-eta/server';
import { TestClock } from './test-clock';

/** The real server in this process, on a clock of its own that `setTime` moves. */
export async function launchServerHere(env, now) {
  const clock = new TestClock(now);
  let log = '';
  const logStream = new Writable({
    write(chunk, _, done) {
      log += chunk;
      done();
    },
  });
  const server = await startServer({ env, clock, logStream });
  return {
    url: server.url,
    log: async () => log,
    setTime: async (time) => clock.advanceTo(time),
    runMinuteJob: () => server.runMinuteJob(),
    close: () => server.close(),
  };
}
