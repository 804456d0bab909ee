import { existsSync, readFileSync } from 'node:fs';
import { expect, it } from 'vitest';

const PAGE = new URL('../../docs/privacy.md', import.meta.url);
const page = readFileSync(PAGE, 'utf8');

const LINK_TO_TEST = /\[([^\]]+)\]\((\S+?\.(?:test|jest)\.tsx?)\)/g;
/** The first argument of `it(…)` or `test(…)`, or of what their `each` or `for` returns. */
const TEST_NAME = /(?:\bit|\btest|\))\(\s*(?:'((?:\\.|[^'])*)'|"((?:\\.|[^"])*)")/g;

function testsIn(file) {
  const source = existsSync(file) ? readFileSync(file, 'utf8') : '';
  return [...source.matchAll(TEST_NAME)].map(([, single, double]) => single ?? double);
}

function brokenLinks(text) {
  return [...text.matchAll(LINK_TO_TEST)]
    .filter(([, words, path]) => !testsIn(new URL(path, PAGE)).some((name) => name.includes(words)))
    .map(([link]) => link);
}

it('every promise on the privacy page names a test that exists', () => {
  const promises = page
    .split('\n\n')
    .filter((block) => block.startsWith('| Promise'))
    .flatMap((table) => table.trim().split('\n').slice(2));
  expect(promises.length).toBeGreaterThan(20);
  expect(promises.filter((row) => !row.match(LINK_TO_TEST))).toEqual([]);
  expect(brokenLinks(page)).toEqual([]);
});

it('a renamed test and a moved file are noticed', () => {
  const links = [
    '[21 kills under write load](../tests/faults/crashes.test.ts)',
    '[20 kills under write load](../tests/crashes.test.ts)',
  ];
  expect(brokenLinks(links.join(' '))).toEqual(links);
});
