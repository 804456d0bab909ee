import { format } from '@meetup-eta/wording';
import { afterEach, describe, expect, test, vi } from 'vitest';

const { DateTimeFormat } = Intl;

/** Where Hermes departs from the standard, as read in its Intl sources for each platform. */
const QUIRKS = {
  ios: (options) => (options.timeStyle ? { ...options, hourCycle: undefined } : options),
  android: (options) => (options.hourCycle === 'h23' ? { ...options, hourCycle: 'h24' } : options),
};

afterEach(() => vi.unstubAllGlobals());

// Formatters are kept, so each platform has a zone of its own. Both are at UTC.
describe.each([
  ['ios', 'Atlantic/Reykjavik'],
  ['android', 'Africa/Accra'],
])('with Hermes on %s', (platform, timeZone) => {
  test.each([
    ['00:30', 'en-US', false, '00:30'],
    ['19:24', 'en-US', false, '19:24'],
    ['00:24', 'fr-CA', false, '00 h 24'],
    ['19:24', 'en-GB', true, '7:24 pm'],
  ])("%s in %s follows the phone's 12-hour switch (%s)", (time, locale, hour12, expected) => {
    vi.stubGlobal('Intl', {
      DateTimeFormat: class extends DateTimeFormat {
        constructor(locale, options) {
          super(locale, QUIRKS[platform](options));
        }
      },
    });
    const shown = format('time', Date.parse(`2027-01-08T${time}Z`), { locale, timeZone, hour12 });
    expect(shown.replace(/\s/g, ' ')).toBe(expected);
  });
});
