import { describe, expect, it } from 'vitest';
import { atOnce, placeFrom, readBundledPlaces, writeBundledPlaces } from '../src/places';

const records = Array.from({ length: 1000 }, (_, row) => {
  const name = `Ħaż-Żebbuġ,\n"${row}" 🏖`;
  return { name, display_name: 'Malta', lat: 35, lon: row / 10, category: 'place', type: 'town' };
});
const text = writeBundledPlaces(records);

describe('the bundled places file', () => {
  it('is plain JSON, and is read whole in many steps', () => {
    expect(JSON.parse(text)).toEqual(records);
    expect(atOnce(readBundledPlaces(text))).toEqual(records.map(placeFrom));
    expect([...readBundledPlaces(text)].length).toBeGreaterThan(5);
  });

  it('is refused when it is cut short, even between two places, or is a web page', () => {
    const betweenTwo = text.lastIndexOf('\n');
    for (const broken of [
      text.slice(0, betweenTwo - 1),
      text.slice(0, betweenTwo + 1),
      '<p>',
      '',
    ]) {
      expect(() => atOnce(readBundledPlaces(broken))).toThrow(SyntaxError);
    }
  });
});
