import { setTimeout as pause } from 'node:timers/promises';
import type { SimulatedNetwork } from '../../demo/device/network';

/** About 20 seconds, not counting any time for which the thread is blocked. */
const MAX_ROUNDS = 8000;

const ANSWERS: Record<string, string[]> = {
  hello: ['ready'],
  ping: ['pong'],
  status: ['ack', 'refused'],
  subscribe: ['view', 'gone', 'refused'],
};

/** Whether the last frame of each kind on the open socket has had its answer. */
function isAnswered({ sockets, traffic }: SimulatedNetwork): boolean {
  if (sockets.size === 0) return true;
  if ([...sockets].some((socket) => socket.readyState !== socket.OPEN)) return false;
  const later = new Set();
  for (const { channel, direction, text } of traffic.toReversed()) {
    if (channel !== 'socket') continue;
    const type = /"type":"(\w+)"/.exec(text)?.[1] ?? '';
    if (direction === 'received') later.add(type);
    else if (!ANSWERS[type]?.some((answer) => later.has(answer))) return false;
    if (type === 'hello') break;
  }
  return true;
}

/** Resolves once nothing is in flight on any of these networks and nothing new has come. */
export async function untilQuiet(networks: SimulatedNetwork[]): Promise<void> {
  const activity = (): number => networks.reduce((sum, { traffic }) => sum + traffic.length, 0);
  for (let round = 0, calmRounds = 0; calmRounds < 3; round++) {
    if (round > MAX_ROUNDS) throw new Error('The network never went quiet.');
    const before = activity();
    await pause(2);
    const isIdle = networks.every((each) => each.requestsUnderWay === 0 && isAnswered(each));
    calmRounds = isIdle && activity() === before ? calmRounds + 1 : 0;
  }
}
