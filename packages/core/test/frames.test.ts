import fc from 'fast-check';
import { expect, it } from 'vitest';
import * as z from 'zod';
import { applyChanges, clientFrame } from '../src';

const seeded = { seed: 7 };
const time = fc.integer({ min: 0, max: 4e12 });
const statusFrame = fc.record(
  {
    type: fc.constant('status'),
    id: fc.nat(),
    meetupId: fc.uuid({ version: 4 }),
    status: fc.constantFrom('waiting', 'on_the_way', 'arrived', 'paused'),
    etaAt: fc.option(time),
    updatedAt: time,
  },
  { noNullPrototype: true },
);

it('carries any status there and back', () => {
  fc.assert(
    fc.property(statusFrame, (frame) => {
      const wire = JSON.stringify(z.encode(clientFrame, frame));
      expect(clientFrame.parse(JSON.parse(wire))).toEqual(frame);
    }),
    seeded,
  );
});

it('has no room in a status for anything else, in either direction', () => {
  const extra = fc.constantFrom('lat', 'lon', 'speed', 'heading', 'position');
  fc.assert(
    fc.property(statusFrame, extra, fc.jsonValue(), (frame, key, value) => {
      expect(z.safeEncode(clientFrame, { ...frame, [key]: value }).success).toBe(false);
      expect(clientFrame.safeParse({ ...z.encode(clientFrame, frame), [key]: value }).success).toBe(
        false,
      );
    }),
    seeded,
  );
});

it('ignores a status older than the row, and leaves other rows untouched', () => {
  const rows = ['a', 'b'].map((profileId) => ({
    profileId,
    status: 'waiting',
    etaAt: null,
    updatedAt: 5,
  }));
  const statuses = [
    ['a', 'arrived', null, 6],
    ['b', 'paused', null, 4],
  ];
  const [a, b] = applyChanges(rows, { statuses });
  expect(a.status).toBe('arrived');
  expect(b).toBe(rows[1]);
});
