import { getCalendars } from 'expo-localization';

const MONDAY = 1;

/** The system's setting, counted from Sunday, which is 0. Hermes has no `Intl.Locale` to ask. */
export function firstWeekday(_locale: string): number {
  const [{ firstWeekday: countedFromOne }] = getCalendars();
  return countedFromOne ? countedFromOne - 1 : MONDAY;
}
