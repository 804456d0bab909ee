import { describe, expect, test } from 'vitest';
import { nativeFiles, parseXml, plant, read, syntaxTree } from './app-files';

/** The parser mends a missing bracket with a token of no width, and makes no error node of it. */
function faultsIn(node) {
  const { start, end } = node.range();
  if (node.kind() === 'ERROR' || start.index === end.index) return [`line ${start.line + 1}`];
  return node.children().flatMap(faultsIn);
}

describe.each(nativeFiles(/\.(swift|kt|gradle|podspec)$|Podfile$/))('%s', (path) => {
  test('parses', () => {
    expect(faultsIn(syntaxTree(path))).toEqual([]);
  });

  test.each([
    ['a block left open', /(}|\bend)(?![\s\S]*(}|\bend\b))/, ''],
    ['a stray parenthesis', /({|\|)\n/, '$1 )\n'],
  ])('would not with %s', (_, original, fault) => {
    expect(faultsIn(syntaxTree(path, plant(read(path), original, fault)))).not.toEqual([]);
  });
});

test.each(nativeFiles(/\.(xml|plist|entitlements|xcprivacy|xcscheme)$/))('%s is XML', (path) => {
  expect(() => parseXml(read(path))).not.toThrow();
  expect(() => parseXml(plant(read(path), /<\/[\w-]+>\s*$/, '<'))).toThrow();
});
