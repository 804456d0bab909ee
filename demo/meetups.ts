import { DAY, instantOf, type Meetup, wallTimeAt } from '@meetup-eta/core';
import type { Friend } from './friends';
import { NOODLE_BAR } from './town';

const PLACE = {
  destName: NOODLE_BAR.name,
  destAddress: `${NOODLE_BAR.address} (a made-up town)`,
  destLat: NOODLE_BAR.lat,
  destLon: NOODLE_BAR.lon,
  note: 'Side door on Pier Row',
};

/** The first friend hosts a meetup that is on now, with the others in it, and a plan for later. */
export async function makeMeetups([host, ...guests]: Friend[]): Promise<{
  live: Meetup;
  plan: Meetup;
}> {
  if (!host) throw new Error('The demo needs a host.');
  const { meetups } = host.client;
  const meetupOf = (id: Meetup['id']): Meetup => {
    const view = meetups.get(id);
    if (!view) throw new Error('The meetup was not made.');
    return view.meetup;
  };

  const live = meetupOf(await meetups.create({ ...PLACE, mode: 'now' }));
  for (const guest of guests) await guest.join(live.code);

  const day = wallTimeAt(host.client.now() + 2 * DAY, live.timeZone);
  const startsAt = instantOf({ ...day, hour: 19, minute: 0 }, live.timeZone);
  const plan = await meetups.create({
    ...PLACE,
    mode: 'scheduled',
    title: 'Noodle night',
    startsAt,
  });
  return { live, plan: meetupOf(plan) };
}
