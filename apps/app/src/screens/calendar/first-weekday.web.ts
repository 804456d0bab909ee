import { getWeekStartByLocale } from 'weekstart';

/** The locale's, counted from Sunday, which is 0. Not every browser's `Intl` can tell. */
export function firstWeekday(locale: string): number {
  return getWeekStartByLocale(locale);
}
