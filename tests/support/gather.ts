import { AT_NOODLE_BAR } from './places';

/** The first person hosts a meetup at the noodle bar, and the others join it or save it. */
export async function gather(world, [host, ...guests], plan = {}) {
  const mode = plan.startsAt === undefined ? 'now' : 'scheduled';
  const id = await host.client.meetups.create({ ...AT_NOODLE_BAR, mode, ...plan });
  const { code, state } = host.client.meetups.get(id).meetup;
  for (const { client } of guests) {
    await client.meetups.join(
      await client.meetups.preview(code),
      state === 'live' ? 'join' : 'save',
    );
  }
  await world.settle();
  return { id, code };
}

/** Someone's row as another person's device has it. */
export function rowOf(person, { seenBy, in: id }) {
  const { profileId } = person.client.identity;
  return seenBy.client.meetups.get(id)?.participants.find((row) => row.profileId === profileId);
}

/** Every status that a person's device has sent, by either route. */
export function statusesSentBy({ device }) {
  return device.network.traffic
    .filter(({ direction, text }) => direction === 'sent' && text.includes('"etaAt"'))
    .map(({ text }) => JSON.parse(text))
    .map(({ status, etaAt, updatedAt }) => ({
      status,
      etaAt: etaAt && Date.parse(etaAt),
      updatedAt: Date.parse(updatedAt),
    }));
}
