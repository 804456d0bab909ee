import type { Instant } from '@meetup-eta/core';

/** How a device writes dates and times. */
export interface Formats {
  locale: string;
  timeZone: string;
  /** The system's 12 or 24-hour switch, where it has one. Otherwise the locale decides. */
  hour12?: boolean;
}

const STYLES = {
  /** 19:42 */
  time: { timeStyle: 'short' },
  /** Friday 8 January */
  day: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Fri 8 Jan */
  shortDay: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 8 January */
  date: { day: 'numeric', month: 'long' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
  /** Fri */
  weekday: { weekday: 'short' },
  /** Friday */
  longWeekday: { weekday: 'long' },
  /** F */
  weekdayInitial: { weekday: 'narrow' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

// Making a formatter costs about as much as a hundred uses of it.
const formatters = new Map<string, Intl.DateTimeFormat>();
const MAX_FORMATTERS = 500;

export function format(style: keyof typeof STYLES, instant: Instant, formats: Formats): string {
  const { locale, timeZone, hour12 } = formats;
  const key = `${style} ${locale} ${timeZone} ${hour12}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    if (formatters.size >= MAX_FORMATTERS) formatters.clear();
    const hourCycle = hour12 === undefined ? undefined : hour12 ? 'h12' : 'h23';
    formatter = new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone, hourCycle });
    formatters.set(key, formatter);
  }
  return formatter.format(instant);
}
