import { inspect } from 'node:util';
import { expect, it } from 'vitest';
import { fixFrom } from '../src';

const coords = {
  latitude: 44.123456,
  longitude: -70.654321,
  accuracy: 8,
  speed: 13.37,
  heading: 271.8,
};
const fix = fixFrom({ coords, timestamp: 0 });

it('refuses to be serialised', () => {
  expect(() => JSON.stringify({ fix })).toThrow('never leaves the device');
});

it('shows nothing to a log, a copy or a spread, and has dropped speed and heading', () => {
  const copies = [fix, structuredClone(fix), { ...fix.position }];
  expect(inspect(copies, { showHidden: true, depth: null })).not.toMatch(/44\.1|70\.6|13\.37|271/);
});
