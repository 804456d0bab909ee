import { withLatinDigits } from '../search/words';
import { onlyOne, type Pasted, problem, spotAt } from './pasted';

const FRACTION = String.raw`(?:[.,]\d+)?`;
const DEGREES = String.raw`\d{1,3}${FRACTION}`;
const SIXTIETHS = String.raw`\d{1,2}${FRACTION}(?!\d)`;
const SIGN = '[-+]?';
const HEMISPHERE = '[NSEWO]';
const BETWEEN = '(?: ?[,;/|] ?| )';
/** Not in the middle of a word or a number. */
const START = String.raw`(?<![\p{L}\d+-]|\d[.,:])`;
const END = String.raw`(?![\p{L}\d°]|[.,:]\d)`;

/** Both halves of a pair are written alike, which keeps a number that stands before it out of it. */
const LETTERED_ANGLES = [
  `${DEGREES} ?°(?: ?${SIXTIETHS}(?: ?'(?: ?${SIXTIETHS}(?: ?")?)?)?)?`,
  String.raw`\d{1,3}[ :-]\d{1,2}[ :-]${SIXTIETHS}"?`,
  String.raw`\d{1,3}[ :-]${SIXTIETHS}'?`,
  DEGREES,
];
const MARKED_ANGLE = `${DEGREES} ?°(?: ?${SIXTIETHS} ?'(?: ?${SIXTIETHS} ?")?)?`;

function letteredPair(half: string): RegExp {
  return new RegExp(`${START}(${half})${BETWEEN}?(${half})${END}`, 'giu');
}

const LETTERED_PAIRS = LETTERED_ANGLES.flatMap((angle) => [
  letteredPair(`${SIGN}${angle} ?${HEMISPHERE}`),
  letteredPair(`${HEMISPHERE} ?${SIGN}${angle}`),
]);

/** Perhaps with one hemisphere. In the middle of a sentence, a small "e" or "s" is a word. */
function barePair(first: string, second: string = first): RegExp {
  const letter = String.raw`(?:${HEMISPHERE}(?!['\p{L}])|[nsew](?=[.,)]|$))`;
  const half = (angle: string): string => `((?:[NSEW] ?)?${SIGN}${angle}(?: ?${letter})?)`;
  return new RegExp(`${START}${half(first)}${BETWEEN}${half(second)}${END}`, 'gu');
}

const decimals = (least: number): string => String.raw`\d{1,3}\.\d{${least},}`;
/** Decimals tell coordinates in a message from times and prices. One number may have lost its zeros. */
const BARE_PAIRS = [
  barePair(MARKED_ANGLE),
  barePair(decimals(3)),
  barePair(String.raw`\d{1,3},\d{3,}`),
  barePair(decimals(4), decimals(1)),
  barePair(decimals(1), decimals(4)),
];
/** Standing alone, rougher numbers count too. A third one is a height. */
const WHOLE_PAIRS = [
  String.raw`(${SIGN}\d+(?:\.\d+)?)${BETWEEN}(${SIGN}\d+(?:\.\d+)?)`,
  String.raw`(${SIGN}\d+,\d+)${BETWEEN}(${SIGN}\d+,\d+)`,
  String.raw`(${SIGN}\d+(?:,\d+)?)(?: ?[;/|] ?|, | )(${SIGN}\d+(?:,\d+)?)`,
  String.raw`(${SIGN}\d+\.\d+) ?, ?(${SIGN}\d+\.\d+) ?, ?-?\d+(?:\.\d+)?[zm]?`,
].map((pair) => new RegExp(String.raw`^[(\["@ ]*${pair}[)\]". ]*$`));

/** WKT and GeoJSON put the longitude first. */
const LONGITUDE_FIRST = new RegExp(
  String.raw`(?:\bPOINT ?Z? ?\(|"coordinates" ?: ?\[) ?(${SIGN}\d+(?:\.\d+)?)(?: ?, ?| )(${SIGN}\d+(?:\.\d+)?)`,
  'gi',
);

/** As Wikipedia's editions write them. They become small letters, which "West Gate" cannot misuse. */
const HEMISPHERE_WORDS = Object.entries({
  n: 'north|nord|norte|с\\. ?ш\\.',
  s: 'south|sud|süd|sur|sul|ю\\. ?ш\\.',
  e: 'east|est|este|leste|ost|в\\. ?д\\.',
  w: 'west|ouest|oeste|ovest|з\\. ?д\\.',
}).map(([letter, words]) => ({
  letter,
  pattern: new RegExp(String.raw`(?<=[\d°'"] ?)(?:${words})(?!\p{L})`, 'giu'),
}));

/** After a word it is punctuation. Elsewhere it may as well be a minus as a bullet. */
const LOOSE_DASH = /(?:^|[\d,;:=(] ?)- \d{1,3}[.,]\d{3}/;

function labelled(label: string): RegExp {
  const value = `${SIGN}(?:${MARKED_ANGLE}|${DEGREES})(?: ?${HEMISPHERE})?`;
  return new RegExp(String.raw`\b(?:${label})[".]? ?[:=]? ?"?(${value})(?![\p{L}\d])`, 'giu');
}
const LATITUDE = labelled('latitude|lat');
const LONGITUDE = labelled('longitude|long|lon|lng');

/** A pair of coordinates, alone or in a message. Null if the text has none. */
export function readCoordinates(original: string): Pasted | null {
  const text = respell(original);
  if (!/\d\D+\d/.test(text)) return null;
  if (LOOSE_DASH.test(text)) return problem('ambiguous');
  return readLongitudeFirst(text) ?? readLabelled(text) ?? readWhole(text) ?? readInMessage(text);
}

/** One spelling for each of the marks that keyboards and web pages have several of. */
function respell(text: string): string {
  const marked = withLatinDigits(text)
    .replace(/[º˚⁰]|&deg;|(?<=\d) ?deg(?:rees?)?\b/gi, '°')
    .replace(/[′’‘´`ʹʼ]|&#39;/g, "'")
    .replace(/[″”“ʺ]|''|&quot;/g, '"')
    .normalize('NFKC')
    .replace(/[−‐-―]/g, '-')
    .replace(/[،、]/g, ',')
    .replace(/٫/g, '.')
    .replace(/\b(\d+)d ?(\d+)m ?([\d.,]+)s(?= ?[NSEW])/g, `$1°$2'$3"`)
    .replace(/\s+/g, ' ')
    .trim();
  return HEMISPHERE_WORDS.reduce(
    (all, { pattern, letter }) => all.replace(pattern, letter),
    marked,
  );
}

function readLongitudeFirst(text: string): Pasted | null {
  return onlyOne([...text.matchAll(LONGITUDE_FIRST)].map(([, lon, lat]) => readPair(lat, lon)));
}

function readLabelled(text: string): Pasted | null {
  const lats = [...text.matchAll(LATITUDE)];
  const lons = [...text.matchAll(LONGITUDE)];
  if (lats.length !== lons.length) return null;
  return onlyOne(lats.map((lat, at) => readPair(lat[1], lons[at]?.[1])));
}

function readWhole(text: string): Pasted | null {
  // "48,137" is one number or two, and "48,137,11" splits in two ways.
  if (/^-?\d{1,3},-?\d+(?:,-?\d+)?$/.test(text)) return problem('ambiguous');
  const pair = WHOLE_PAIRS.map((pattern) => pattern.exec(text)).find(Boolean);
  // Two whole numbers with a space or a slash are the start of an address: "12 5", "24/7".
  return pair && /[.,;]/.test(text) ? readPair(pair[1], pair[2]) : null;
}

function readInMessage(text: string): Pasted | null {
  for (const pattern of [...LETTERED_PAIRS, ...BARE_PAIRS]) {
    // "100 S 200 E, Salt Lake City" is an address.
    const pairs = [...text.matchAll(pattern)].filter(
      ([pair]) => /°|\d[.,: ]\d/.test(pair) || pair === text,
    );
    if (pairs.length > 0) return onlyOne(pairs.map((pair) => readPair(pair[1], pair[2])));
  }
  return null;
}

interface Angle {
  degrees: number;
  axis: 'lat' | 'lon' | null;
}

function readPair(firstText = '', secondText = ''): Pasted {
  const first = readAngle(firstText);
  const second = readAngle(secondText);
  if (!first || !second) return problem('ambiguous');
  if (first.axis === 'lon' && second.axis === 'lat') return spotAt(second.degrees, first.degrees);
  if (first.axis === 'lon' || second.axis === 'lat') return problem('ambiguous');
  return spotAt(first.degrees, second.degrees);
}

/** Null if it contradicts itself. Sixty minutes or seconds come out as NaN, which is out of range. */
function readAngle(text: string): Angle | null {
  const hemisphere = /[a-z]/i.exec(text)?.[0].toUpperCase() ?? '';
  const hasMinus = /^\D*-/.test(text);
  const isSouthOrWest = /[SW]/.test(hemisphere);
  const numbers = (text.match(/\d+(?:[.,]\d+)?/g) ?? []).map((n) => Number(n.replace(',', '.')));
  // O is east in German and Dutch, and west in French, Spanish and Italian.
  if (hemisphere === 'O' || (hasMinus && hemisphere && !isSouthOrWest)) return null;
  if (!numbers.slice(0, -1).every(Number.isInteger)) return null;

  const [degrees = 0, minutes = 0, seconds = 0] = numbers;
  const size = minutes < 60 && seconds <= 60 ? degrees + minutes / 60 + seconds / 3600 : Number.NaN;
  const axis = /[NS]/.test(hemisphere) ? 'lat' : 'lon';
  return { degrees: hasMinus || isSouthOrWest ? -size : size, axis: hemisphere ? axis : null };
}
