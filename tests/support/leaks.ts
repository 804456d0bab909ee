import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { NOODLE_BAR } from './places';

/** Half of the third decimal, so that a position rounded to 100 m is still caught. */
const DEGREES = 0.00051;

/** Every byte that the server keeps. */
export function bytesUnder(folder) {
  const entries = readdirSync(folder, { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile());
  return Buffer.concat(files.map(({ parentPath, name }) => readFileSync(join(parentPath, name))));
}

/** As decimals, and as integers of 5 to 7 decimal places. The destination's own are no secret. */
function writtenNumbers(text) {
  const decimals = [...text.matchAll(/\d{2}\.\d{3,}(?!\d*Z)/g)].map(Number);
  const scaled = [...text.matchAll(/(?<![\w.])\d{7,9}(?![\w.-])/g)].map(([digits]) =>
    Number(`${digits.slice(0, 2)}.${digits.slice(2)}`),
  );
  const destination = [NOODLE_BAR.lat, -NOODLE_BAR.lon];
  return [...decimals, ...scaled].filter((number) => !destination.includes(number));
}

function holdsDouble(bytes, number) {
  const bigEndian = Buffer.alloc(8);
  bigEndian.writeDoubleBE(number);
  return bytes.includes(bigEndian) || bytes.includes(Buffer.from(bigEndian).reverse());
}

/** The names of those `places` (text or bytes) that hold a coordinate of any of these spots. */
export function placesHolding(spots, places) {
  const coordinates = spots.flatMap(({ lat, lon }) => [lat, lon]);
  return Object.keys(places).filter((name) => {
    const bytes = Buffer.from(places[name]);
    const written = writtenNumbers(bytes.toString('latin1'));
    return coordinates.some(
      (coordinate) =>
        holdsDouble(bytes, coordinate) ||
        written.some((number) => Math.abs(number - Math.abs(coordinate)) < DEGREES),
    );
  });
}
