import { gather, rowOf } from './gather';

/** Mara, who has no browser, hosts a meetup. `guests` are the rows that she sees beside her own. */
export async function invite(world, plan) {
  const mara = await world.addPerson('Mara');
  const { id, code } = await gather(world, [mara], plan);
  const own = () => rowOf(mara, { seenBy: mara, in: id });
  const guests = () => mara.client.meetups.get(id).participants.filter((row) => row !== own());
  return { mara, id, code, guests };
}
