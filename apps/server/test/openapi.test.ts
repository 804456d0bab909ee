import { expect, test } from 'vitest';
import published from '../../../docs/openapi.json';
import { version } from '../../../package.json';
import { openApiDocument } from '../src/http/openapi';

test('docs/openapi.json is current (npx tsx scripts/write-openapi.ts writes it)', () => {
  expect(published).toEqual(openApiDocument(version));
});

test('times are described as ISO strings, in requests and in answers', () => {
  const times = JSON.stringify(published).match(/"(startsAt|expiresAt|updatedAt)":\{[^}]*\}/g);
  expect(times.length).toBeGreaterThan(3);
  for (const time of times) expect(time).toContain('{"type":"string","format":"date-time"}');
});
