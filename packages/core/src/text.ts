import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod';

// Direction overrides and invisible padding could pass a name off as a label. Joiners stay:
// emoji and Persian need them.
const INVISIBLE =
  /[\p{Cs}\u00ad\u061c\u115f\u1160\u180e\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufeff\uffa0]/gu;
const BLANKS = /[\p{Cc}\s]+/gu;
const VISIBLE = /[\p{L}\p{N}\p{P}\p{S}]/u;

/** A family emoji takes 11 code units. Only stacked accents take more than this. */
const MAX_UNITS_PER_CHARACTER = 16;

/** Text as it is stored and shown: one line, with nothing that cannot be seen. */
export function tidyText(text: string): string {
  const tidy = text.replace(INVISIBLE, '').replace(BLANKS, ' ').trim().normalize('NFC');
  return VISIBLE.test(tidy) ? tidy : '';
}

/** Counts what people see as characters: a family emoji is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

function textUpTo(max: number): z.ZodString {
  const fits = (text: string): boolean =>
    text.length <= max * MAX_UNITS_PER_CHARACTER && countCharacters(text) <= max;
  const error = `must be at most ${max} characters`;
  // Normalising stacked accents takes quadratic time, so text that is far too long never gets there.
  return z
    .string()
    .refine((text) => text.length <= 2 * max * MAX_UNITS_PER_CHARACTER, { error, abort: true })
    .overwrite(tidyText)
    .refine(fits, error);
}

export function requiredText(max: number): z.ZodString {
  return textUpTo(max).min(1, 'must not be empty');
}

/** Text that may be left out. Blank means none. */
export function optionalText(max: number): z.ZodType<string | null, string | null> {
  return textUpTo(max)
    .nullable()
    .overwrite((text) => text || null);
}
