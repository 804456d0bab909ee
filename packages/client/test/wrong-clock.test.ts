import { MINUTE } from '@meetup-eta/core';
import { describe, expect, it } from 'vitest';
import { away } from '../../../tests/support/places';
import { twoFriends } from './scene';

const clockError = 10 * MINUTE;

describe('a phone whose clock is ten minutes fast', () => {
  it('keeps its live view fresh for five minutes by that clock', async () => {
    const { world, sam, id } = await twoFriends({ clockError });
    const onThePhone = world.clock.now() + clockError;
    expect(sam.device.liveViews.get(id).staleAt * 1000).toBe(onThePhone + 5 * MINUTE);
  });

  it("takes a new fix that bears the satellites' time", async () => {
    const { gps, seen } = await twoFriends({ clockError });
    gps.deliver(away(20), clockError);
    expect((await seen()).status).toBe('arrived');
  });

  it.each([3, 9, 11])('ignores a fix that is %i minutes old by that clock', async (minutes) => {
    const { gps, seen } = await twoFriends({ clockError });
    gps.deliver(away(20), minutes * MINUTE);
    expect((await seen()).status).toBe('waiting');
  });
});
