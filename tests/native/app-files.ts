import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import ruby from '@ast-grep/lang-ruby';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { DOMParser } from '@xmldom/xmldom';
import { expect } from 'vitest';
import { APP, folderOf } from '../../scripts/phones/autolinking';

const groovy = {
  libraryPath: join(
    folderOf('tree-sitter-groovy'),
    `prebuilds/${process.platform}-${process.arch}/tree-sitter-groovy.node`,
  ),
  extensions: ['gradle'],
};
registerDynamicLanguage({ groovy, kotlin, ruby, swift });

const LANGUAGES = { gradle: 'groovy', kt: 'kotlin', swift: 'swift' };

/** What Xcode, CocoaPods and Gradle leave behind on a machine that has built the app. */
const BUILD_OUTPUT = ['build', 'Pods', '.gradle', '.cxx'];

export const read = (path) => readFileSync(join(APP, path), 'utf8');

/** The native projects' own files, by their paths within the app. */
export function nativeFiles(pattern, folders = ['ios', 'android', 'modules']) {
  return folders
    .flatMap((folder) => readdirSync(join(APP, folder), { withFileTypes: true }))
    .filter(({ name }) => !BUILD_OUTPUT.includes(name))
    .flatMap((entry) => {
      const path = relative(APP, join(entry.parentPath, entry.name));
      if (entry.isDirectory()) return nativeFiles(pattern, [path]);
      return pattern.test(path) ? [path] : [];
    });
}

export function syntaxTree(path, source = read(path)) {
  return parse(LANGUAGES[path.split('.').at(-1)] ?? 'ruby', source).root();
}

export function parseXml(text) {
  const errorHandler = (_level, message) => {
    throw new Error(message);
  };
  return new DOMParser({ errorHandler }).parseFromString(text, 'text/xml');
}

export const elements = (parent, tag) => Array.from(parent.getElementsByTagName(tag));

/** Plants a fault, and makes sure that there was somewhere to plant it. */
export function plant(text, original, fault) {
  const changed = text.replace(original, fault);
  expect(changed).not.toBe(text);
  return changed;
}
