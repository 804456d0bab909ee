import { fork } from 'node:child_process';
import { once } from 'node:events';

/** The real server in a process of its own, for Jest, whose modules are compiled for a phone. */
export async function launchServerApart(env, now) {
  const child = fork('tests/support/server-apart.child.ts', { execArgv: ['--import', 'tsx'] });
  const exited = once(child, 'exit');
  let turn = Promise.resolve();
  const call = (method, ...args) => {
    turn = turn.then(async () => {
      child.send({ method, args });
      const [{ result }] = await Promise.race([
        once(child, 'message'),
        exited.then(() => Promise.reject(new Error(`The server exited during ${method}.`))),
      ]);
      return result;
    });
    return turn;
  };
  return {
    url: await call('launch', env, now),
    log: () => call('log'),
    setTime: (time) => call('setTime', time),
    runMinuteJob: () => call('runMinuteJob'),
    async close() {
      await call('close');
      child.disconnect();
      await exited;
    },
  };
}
