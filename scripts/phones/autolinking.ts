import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const APP = fileURLToPath(new URL('../../apps/app', import.meta.url));
export const requireFromApp = createRequire(join(APP, 'package.json'));

/** Runs what the Podfile and settings.gradle run. */
function autolinking<Answer>(command: string, platform: Platform): Answer {
  const args = [requireFromApp.resolve('expo/bin/autolinking'), command, '--json', '-p', platform];
  return JSON.parse(execFileSync(process.execPath, args, { cwd: APP, encoding: 'utf8' }));
}

/** The names of the Expo modules and React Native libraries that a build would link. */
export function linkedModules(platform: Platform): string[] {
  const expo = autolinking<{ modules: { packageName: string }[] }>('resolve', platform);
  const rest = autolinking<{ dependencies: object }>('react-native-config', platform);
  return [...expo.modules.map(({ packageName }) => packageName), ...Object.keys(rest.dependencies)];
}

/** Where one of the app's own modules, or an installed package, is. */
export function folderOf(name: string): string {
  const parents = [join(APP, 'modules'), ...(requireFromApp.resolve.paths(name) ?? [])];
  const folder = parents.map((parent) => join(parent, name)).find((each) => existsSync(each));
  if (!folder) throw new Error(`${name} is not installed`);
  return folder;
}

/** burnt ships an Android folder that it does not use: there it shows the system's toast. */
const UNUSED: Record<Platform, string[]> = { ios: [], android: ['burnt'] };

/** The app's modules and dependencies that have code for the platform but are not among `linked`. */
export function unlinkedModules(platform: Platform, linked: string[]): string[] {
  const { dependencies } = JSON.parse(readFileSync(join(APP, 'package.json'), 'utf8'));
  const sources = platform === 'ios' ? ['ios', 'apple'] : ['android'];
  return [...readdirSync(join(APP, 'modules')), ...Object.keys(dependencies)]
    .filter((name) => sources.some((source) => existsSync(join(folderOf(name), source))))
    .filter((name) => !linked.includes(name) && !UNUSED[platform].includes(name));
}
