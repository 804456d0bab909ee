import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { systemClock } from '@meetup-eta/core';
import { beforeAll, expect, onTestFinished } from 'vitest';
import { buildServer } from '../../../../scripts/build-server';
import { TestServer } from './server';

/** Inside node_modules, so that the bundle finds its native modules. */
const CACHE = fileURLToPath(new URL('../../../../node_modules/.cache', import.meta.url));

/** Builds `meetup-eta` once for a test file, and gives ways to run it as a process. */
export function builtCommand() {
  let folder;
  beforeAll(async () => {
    mkdirSync(CACHE, { recursive: true });
    folder = mkdtempSync(join(CACHE, 'command-'));
    writeFileSync(join(folder, 'package.json'), '{"type":"module"}');
    await buildServer(folder);
    return () => rmSync(folder, { recursive: true });
  });
  return commandAt(() => join(folder, 'main.js'));
}

/** Ways to run the `meetup-eta` that `locate` finds once a test is under way. */
export function commandAt(locate) {
  function launch(env, args) {
    const child = spawn(process.execPath, [locate(), ...args], { env });
    const output = { stdout: '', stderr: '' };
    for (const stream of ['stdout', 'stderr']) {
      child[stream].on('data', (text) => (output[stream] += text));
    }
    const exited = once(child, 'close').then(([code]) => ({ code, ...output }));
    const stop = (signal) => {
      child.kill(signal);
      return exited;
    };
    onTestFinished(() => stop('SIGKILL'));
    return { output, exited, stop };
  }

  return {
    run: (env, ...args) => launch(env, args).exited,
    async serve(env) {
      const { output, stop } = launch(env, ['serve']);
      await expect
        .poll(() => output.stdout + output.stderr, { timeout: 40_000 })
        .toContain('http://');
      const [url] = /http:\S+/.exec(output.stdout);
      return Object.assign(new TestServer(), { env, url, clock: systemClock, stop });
    },
  };
}

/** Checks that a command failed with one plain line. */
export function expectOneLine({ code, stderr }, pattern) {
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringMatching(pattern)]);
  expect(code).toBe(1);
}
