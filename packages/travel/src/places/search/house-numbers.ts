import { wordsOf } from './words';

const NUMBER = /^\d+\p{L}?$/u;
const LETTER = /^\p{L}$/u;
/** An address has a house number and a postcode, and its street may be numbered too. */
const MAX_READINGS = 4;
/** English, French and Maltese put the number first. Most other languages put it last. */
const NUMBER_FIRST =
  /^(?:rue|avenue|boulevard|place|quai|chemin|impasse|allée|route|triq) |\b(?:street|road|avenue|boulevard|lane|drive|way|row|place|square|court|terrace|close|crescent|alley|parkway|highway|broadway)\b/i;

export interface HouseReading {
  number: string;
  /** The other words. */
  street: string[];
}

/** The numbers on a door, each in one spelling: "12 A; 14" gives "12a" and "14". */
export function houseNumbersIn(text: string): string[] {
  const words = wordsOf(text);
  return words.flatMap((word, at) => (NUMBER.test(word) ? [lettered(words, at) ?? word] : []));
}

/** Each way to take a house number out of a query. "12 N Main" may be number 12 or 12N. */
export function houseReadingsOf(words: string[]): HouseReading[] {
  return words
    .flatMap((word, at) => {
      if (!NUMBER.test(word)) return [];
      const reading = (number: string, length: number): HouseReading => ({
        number,
        street: [...words.slice(0, at), ...words.slice(at + length)],
      });
      const withLetter = lettered(words, at);
      return withLetter ? [reading(word, 1), reading(withLetter, 2)] : [reading(word, 1)];
    })
    .filter(({ street }) => street.length > 0)
    .slice(0, MAX_READINGS);
}

/** Number and street in the order of the street's language. */
export function streetAddress(street: string, number: string): string {
  return NUMBER_FIRST.test(street) ? `${number} ${street}` : `${street} ${number}`;
}

function lettered(words: string[], at: number): string | null {
  const [number = '', letter = ''] = words.slice(at);
  return LETTER.test(letter) && NUMBER.test(number + letter) ? number + letter : null;
}
