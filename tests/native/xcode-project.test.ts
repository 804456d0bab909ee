import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from '@bacons/xcode/json';
import plist from 'plist';
import { expect, test } from 'vitest';
import { APP } from '../../scripts/phones/autolinking';
import { nativeFiles, plant, read } from './app-files';

const PROJECT = read('ios/MeetupEta.xcodeproj/project.pbxproj');
const SHARED_ATTRIBUTES = 'modules/live-view/ios/MeetupAttributes.swift';
const PLUG_INS_FOLDER = 13;

function problemsIn(text) {
  const { objects, rootObject } = parse(text);
  const dangling = [...text.matchAll(/\b[0-9A-F]{24}\b/g)].filter(([id]) => !objects[id]);
  if (dangling.length > 0) return dangling.map(([id]) => `${id} is not defined`);

  const paths = new Map();
  const walk = (id, folder) => {
    const { path = '', children = [], sourceTree } = objects[id];
    if (sourceTree !== '<group>' || /^Pods\b/.test(path)) return;
    paths.set(id, join(folder, path));
    for (const child of children) walk(child, paths.get(id));
  };
  walk(objects[rootObject].mainGroup, 'ios');

  const [app, widget] = objects[rootObject].targets.map((id) => ({ id, ...objects[id] }));
  const phases = (target, isa) =>
    target.buildPhases.map((id) => objects[id]).filter((phase) => phase.isa === isa);
  const filesOf = (phase) => phase.files.map((id) => objects[id].fileRef);
  const sources = (target) =>
    phases(target, 'PBXSourcesBuildPhase')
      .flatMap(filesOf)
      .map((id) => paths.get(id));
  const settings = (target) =>
    objects[target.buildConfigurationList].buildConfigurations.map(
      (id) => objects[id].buildSettings,
    );
  const uncompiled = (target, files) =>
    files
      .filter((file) => !sources(target).includes(file))
      .map((file) => `${file} is not compiled`);
  const isEmbedded = phases(app, 'PBXCopyFilesBuildPhase').some(
    (phase) =>
      phase.dstSubfolderSpec === PLUG_INS_FOLDER &&
      filesOf(phase).includes(widget.productReference),
  );
  const plists = [app, widget].flatMap(settings).map((each) => join('ios', each.INFOPLIST_FILE));
  const appId = settings(app)[0].PRODUCT_BUNDLE_IDENTIFIER;

  return [
    ...[...paths.values(), ...plists]
      .filter((path) => !existsSync(join(APP, path)))
      .map((path) => `${path} does not exist`),
    ...uncompiled(app, nativeFiles(/\.swift$/, ['ios/MeetupEta'])),
    ...uncompiled(widget, [...nativeFiles(/\.swift$/, ['ios/MeetupWidget']), SHARED_ATTRIBUTES]),
    widget.productType !== 'com.apple.product-type.app-extension' && 'not an extension',
    !isEmbedded && 'not embedded',
    !app.dependencies.some((id) => objects[id].target === widget.id) && 'not depended on',
    !settings(widget).every((each) => each.PRODUCT_BUNDLE_IDENTIFIER.startsWith(`${appId}.`)) &&
      "not under the app's id",
  ].filter(Boolean);
}

test('every file that the project names exists, and the widget is built into the app', () => {
  expect(problemsIn(PROJECT)).toEqual([]);
});

test.each([
  ['Gone.swift does not exist', 'path = Palette.swift', 'path = Gone.swift'],
  ['Parts.swift is not compiled', /\w+ \/\* Parts.swift in Sources \*\/,/, ''],
  ['is not defined', /\w+ \/\* Parts.swift \*\/ = .*/, ''],
  ['not an extension', 'product-type.app-extension', 'product-type.framework'],
  ['not embedded', 'dstSubfolderSpec = 13', 'dstSubfolderSpec = 10'],
  ['not depended on', /\w+ \/\* PBXTargetDependency \*\/,/, ''],
  ["not under the app's id", '$(APP_ID).widget', 'other.widget'],
])('a planted fault is reported as "%s"', (problem, original, fault) => {
  expect(problemsIn(plant(PROJECT, original, fault)).join()).toContain(problem);
});

const app = plist.parse(read('ios/MeetupEta/Info.plist'));
const widget = plist.parse(read('ios/MeetupWidget/Info.plist'));

test('the app and the widget declare a Live Activity, and share a version', () => {
  expect(app.NSSupportsLiveActivities).toBe(true);
  expect(widget.NSExtension.NSExtensionPointIdentifier).toBe('com.apple.widgetkit-extension');
  expect(widget.CFBundleShortVersionString).toBe(app.CFBundleShortVersionString);
  expect(widget.CFBundleVersion).toBe(app.CFBundleVersion);
});

test('the scene delegate is a class that the installed Expo has', () => {
  const { UISceneConfigurations: scenes } = app.UIApplicationSceneManifest;
  const [{ UISceneDelegateClassName: name }] = scenes.UIWindowSceneSessionRoleApplication;
  const source = read('../../node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift');
  expect(source).toContain(`@objc(${name})`);
});

test("the launch screen's assets exist", () => {
  const { UIColorName: color, UIImageName: image } = app.UILaunchScreen;
  expect(nativeFiles(/Contents\.json$/, ['ios'])).toEqual(
    expect.arrayContaining([
      `ios/MeetupEta/Images.xcassets/${color}.colorset/Contents.json`,
      `ios/MeetupEta/Images.xcassets/${image}.imageset/Contents.json`,
    ]),
  );
});

test('the Podfile writes every build setting of ours that the project reads', () => {
  const readers = PROJECT + read('ios/MeetupEta/MeetupEta.entitlements');
  const names = new Set(readers.match(/(?<=\$\()(APP|LINK)_\w+/g));
  expect(names.size).toBeGreaterThan(0);
  for (const name of names) expect(read('ios/Podfile')).toContain(`  ${name} = `);
});
