import { expect, it } from 'vitest';
import { aWeekAfter, instantOf, wallTimeAt } from '../src';

it('repeats at the same local time across a clock change', () => {
  const first = instantOf({ year: 2027, month: 3, day: 23, hour: 19, minute: 0 }, 'Europe/London');
  const second = aWeekAfter(first, 'Europe/London');
  expect(wallTimeAt(second, 'Europe/London')).toMatchObject({ day: 30, hour: 19 });
  expect(new Date(second).toISOString()).toBe('2027-03-30T18:00:00.000Z');
});
