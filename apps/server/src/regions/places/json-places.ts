import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { tidyText } from '@meetup-eta/core';
import { type Place, placeFrom } from '@meetup-eta/travel/places';
import { JSONParser } from '@streamparser/json';
import * as z from 'zod';
import type { Extraction } from './extraction';
import type { PlaceSpool } from './place-spool';
import { SourceError } from './source-error';
import { countrysideAt } from './towns';

/** A converted spreadsheet makes a number of a bar called "1860". */
const text = z
  .union([z.string(), z.number()], 'must be text')
  .transform((value) => tidyText(String(value)));
const optionalText = text.nullish().transform((value) => value ?? '');
const tag = optionalText.transform((value) => value.toLowerCase().replace(/ /g, '_'));

/** No angle reaches a thousand, so a comma in one can only be a decimal comma. */
function degrees(limit: number): z.ZodType<number> {
  const fault = `must be a number from -${limit} to ${limit}`;
  const typed = text
    .transform((value) => value.replace(',', '.').replace('−', '-').replace(/°$/, ''))
    .pipe(z.string().regex(/^[-+]?\d*\.?\d+$/))
    .transform(Number);
  return z.union([z.number(), typed], fault).pipe(z.number().min(-limit, fault).max(limit, fault));
}

const record = z.object({
  name: optionalText.pipe(z.string().min(1, 'must not be empty')),
  display_name: optionalText,
  lat: degrees(90),
  lon: degrees(180),
  category: tag,
  type: tag,
  aliases: z.array(text, 'must be a list of names').optional(),
  keywords: optionalText,
});

const KEY_SPELLINGS = new Map([
  ['displayname', 'display_name'],
  ['latitude', 'lat'],
  ['longitude', 'lon'],
  ['long', 'lon'],
  ['lng', 'lon'],
]);

/** The file's order is kept as its ranking. */
export async function spoolJsonPlaces(
  { source, regionName, onProgress }: Extraction,
  spool: PlaceSpool,
): Promise<void> {
  const name = basename(source);
  const { size } = await stat(source);
  const notAList = new SourceError(`${name} must hold a list of places: [{"name": …}, …].`);
  let count = 0;

  const parser = new JSONParser({ paths: ['$.*'], keepStack: false });
  parser.onValue = ({ key, value }) => {
    if (typeof key !== 'number') throw notAList;
    const place = readPlace(value, `${name}, place ${++count}`);
    if (place) spool.add(place, countrysideAt(place, townIn(place) || regionName), count);
  };
  const file = createReadStream(source);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    for await (const chunk of file) {
      parser.write(decoder.decode(chunk, { stream: true }));
      onProgress?.(file.bytesRead / size);
    }
  } catch (error) {
    throw explained(error, name, count);
  }
  if (count > 0 && !parser.isEnded)
    throw new SourceError(`${name} is cut short at place ${count}.`);
  if (!spool.bounds) throw notAList;
}

/** Null for an empty row. */
function readPlace(entry: unknown, where: string): Place | null {
  const fields = new Map<string, unknown>();
  for (const [typed, value] of Object.entries(entry ?? {})) {
    const plain = typed.toLowerCase().replace(/[\s_-]/g, '');
    const key = KEY_SPELLINGS.get(plain) ?? plain;
    if (value === null || (typeof value === 'string' && !value.trim())) continue;
    if (fields.has(key)) throw new SourceError(`${where} gives "${key}" twice.`);
    fields.set(key, value);
  }
  if (fields.size === 0) return null;
  const { data, error } = record.safeParse(Object.fromEntries(fields));
  if (data) return placeFrom(data);
  const key = String(error.issues[0]?.path[0]);
  const found = JSON.stringify(fields.get(key))?.slice(0, 40);
  throw new SourceError(
    found
      ? `${where}: "${key}" ${error.issues[0]?.message}, but is ${found}.`
      : `${where} has no "${key}".`,
  );
}

/** "12 Pier Row, Eastport" ends in its town. It names the area if the file has to be split. */
function townIn(place: Place): string | undefined {
  return place.address.split(',').at(-1)?.trim();
}

function explained(error: unknown, name: string, count: number): unknown {
  const { code, message } = error as NodeJS.ErrnoException;
  if (code === 'ERR_ENCODING_INVALID_ENCODED_DATA') {
    return new SourceError(`${name} is not in UTF-8. Save it again with that encoding.`);
  }
  // The parser's errors have no code. A full disk's has.
  if (code || error instanceof SourceError) return error;
  const where = count > 0 ? ` after place ${count}` : '';
  const fault = message
    .replace(/ (?:at chunk position|in state) .*/, '')
    .replace(
      /Unexpected RIGHT_BRAC\w+ \((".")\)/,
      'A comma too many, or something missing, before $1',
    );
  return new SourceError(`${name} is not valid JSON${where}: ${fault}.`);
}
