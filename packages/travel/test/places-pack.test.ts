import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { atOnce, readPlacePack, UnreadablePackError, writePlacePack } from '../src/places';

const SEEDED = { seed: 7, numRuns: 100 };
const read = (bytes) => atOnce(readPlacePack(bytes));
const ABOUT = { area: 'Eastport', region: 'Coast', fromOpenStreetMap: false };

const text = fc.string({ unit: 'grapheme', minLength: 1 });
const degrees = (limit) => fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((n) => n / 1e6);
const spot = { lat: degrees(90), lon: degrees(180) };
const maybe = (value) => fc.option(value, { nil: undefined });
const place = fc.record({
  name: text,
  address: fc.string(),
  ...spot,
  category: fc.string(),
  type: fc.string(),
  keywords: maybe(text),
  aliases: maybe(fc.array(text, { minLength: 1 })),
  houses: maybe(
    fc.array(fc.tuple(text, fc.record(spot)), { minLength: 1 }).map((houses) => new Map(houses)),
  ),
});
const manyFrames = { ...ABOUT, places: fc.sample(place, { seed: 7, numRuns: 300 }) };
const bytes = writePlacePack(manyFrames);

describe('a place pack', () => {
  it('gives back what was put in', () => {
    expect(read(bytes)).toEqual(manyFrames);
    fc.assert(
      fc.property(fc.array(place), (places) => {
        expect(read(writePlacePack({ ...ABOUT, places }))).toEqual({ ...ABOUT, places });
      }),
      SEEDED,
    );
  });

  it('is refused with any one bit flipped', () => {
    fc.assert(
      fc.property(fc.nat(bytes.length - 1), fc.nat(7), (at, bit) => {
        const damaged = bytes.slice();
        damaged[at] ^= 1 << bit;
        expect(() => read(damaged)).toThrow(UnreadablePackError);
      }),
      SEEDED,
    );
  });

  it('is refused when cut short anywhere, between frames too', () => {
    const small = writePlacePack({ ...ABOUT, places: manyFrames.places.slice(0, 2) });
    for (let length = 0; length < small.length; length++) {
      expect(() => read(small.subarray(0, length))).toThrow(UnreadablePackError);
    }
  });

  it('is told from a web page and from a later version', () => {
    expect(() => read(new TextEncoder().encode('<!doctype html>'))).toThrow('not a place pack');
    expect(() => read(bytes.with(4, 2))).toThrow('another release');
  });

  it('opens as version 1 wrote it', () => {
    const stored = Buffer.from(
      'TUVQUAEAAABJ0hNa9A3IMQqAMAwF0Lv82cW1a3EUB08Q5FeE2oQ0TuLd7fpeiFOQsEgPUw9McJ6XtmFZBw4orvdmbHs4GasYUpHaOcGqHMz6tECavx8AAACFREq0lC2MwQrDIBBEf6XsOYFohULvvZdeQw5LlSi1GnSLSOm/143ZyzLvMfOFgG+T4TrD3Zl0esQCywCodTI5d3HDTFtMxOKJZNaYXDfWrbZgZUF166z1nDaBHHrmL1NLTHpX+7J32HfnpUUbP0cCIYGJR+KslJj4Btk+4xgYj5dJdj4KdW7m9wc=',
      'base64',
    );
    expect(read(stored)).toEqual({
      ...ABOUT,
      places: [
        {
          name: 'Pier Row',
          address: 'Eastport',
          lat: 44.1,
          lon: -70.2,
          category: 'highway',
          type: 'residential',
          houses: new Map([['12', { lat: 44.1021, lon: -70.2143 }]]),
        },
      ],
    });
  });
});
