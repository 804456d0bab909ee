import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import plist from 'plist';
import { describe, expect, test } from 'vitest';
import { folderOf, linkedModules } from '../../scripts/phones/autolinking';
import { elements, parseXml, plant, read } from './app-files';

describe('Android', () => {
  const MANIFEST = read('android/app/src/main/AndroidManifest.xml');
  const libraries = [
    ...linkedModules('android').map((name) => join(folderOf(name), 'android/src/main')),
    join(folderOf('react-native'), 'ReactAndroid/src/main'),
    join(folderOf('react-native'), 'ReactAndroid/src/debug'),
  ]
    .map((folder) => join(folder, 'AndroidManifest.xml'))
    .filter((file) => existsSync(file))
    .map((file) => readFileSync(file, 'utf8'));

  /** As Gradle merges them. It also merges manifests from Maven, which are not on this machine. */
  function merged(manifest) {
    const all = [manifest, ...libraries].flatMap((each) =>
      elements(parseXml(each), 'uses-permission'),
    );
    const nameOf = (each) => each.getAttribute('android:name').replace('android.permission.', '');
    const removed = all.filter((each) => each.getAttribute('tools:node') === 'remove').map(nameOf);
    return [...new Set(all.map(nameOf))].filter((name) => !removed.includes(name)).sort();
  }

  test('asks for these permissions and no others, counting the libraries', () => {
    expect(merged(MANIFEST)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'POST_PROMOTED_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  test.each(['READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'])(
    'a library would bring %s back, were it not removed',
    (name) => {
      expect(merged(plant(MANIFEST, new RegExp(`.*${name}.*`), ''))).toContain(name);
    },
  );
});

describe('iOS', () => {
  const INFO = read('ios/MeetupEta/Info.plist');
  const promptsIn = (text) => Object.keys(plist.parse(text)).filter((key) => /Usage/.test(key));

  test('explains location while in use, the local network and motion, and nothing else', () => {
    expect(promptsIn(INFO)).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      // Never shown: the App Store refuses expo-location's Core Motion calls without it.
      'NSMotionUsageDescription',
    ]);
    expect(INFO).not.toMatch(/always/i);
    expect(plist.parse(INFO).UIBackgroundModes).toEqual(['location']);
  });

  test('a planted "Always" string is seen', () => {
    const key = 'NSLocationAlwaysAndWhenInUseUsageDescription';
    expect(promptsIn(plant(INFO, '<dict>', `<dict><key>${key}</key><string/>`))).toContain(key);
  });

  test('declares no tracking and no collection of location', () => {
    const manifest = read('ios/MeetupEta/PrivacyInfo.xcprivacy');
    expect(plist.parse(manifest).NSPrivacyTracking).toBe(false);
    expect(manifest).not.toMatch(/Location/);
  });
});
