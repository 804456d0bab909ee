import { once } from 'node:events';
import { SECOND } from '@meetup-eta/core';
import { beforeEach, expect, test, vi } from 'vitest';
import { startTestServer } from './support/server';
import { TestSocket } from './support/socket';

// Whether a socket is alive is judged in real time, so here it is Node's timers that are moved.
beforeEach(() => {
  vi.useFakeTimers({
    toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
    shouldAdvanceTime: true,
  });
  return () => vi.useRealTimers();
});

test('a silent socket is pinged, and dropped only if it does not answer', async () => {
  const server = await startTestServer();
  const person = await server.addPerson();
  const [inPocket, dead] = [await person.connect(), await person.connect()];
  dead.ws.pong = () => {};

  const pinged = once(inPocket.ws, 'ping');
  vi.advanceTimersByTime(60 * SECOND);
  await pinged;
  // Any round trip lets the pong, which went first, arrive.
  await person.me();
  vi.advanceTimersByTime(30 * SECOND);
  expect(await dead.closed).toBe(1006);
  await inPocket.sync();
});

test('a socket that never says hello is closed', async () => {
  const socket = await TestSocket.open((await startTestServer()).url);
  vi.advanceTimersByTime(10 * SECOND);
  expect(await socket.closed).toBe(4401);
});
