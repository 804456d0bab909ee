import { HOUR, MINUTE } from '@meetup-eta/core';
import fc from 'fast-check';
import { away } from '../support/places';

/**
 * What people can do to one meetup. Each also keeps `scene.joined`, the test's own account of who
 * may see the group, which owes nothing to the access rule that it checks.
 */
const ACTIONS = {
  async save({ client }, scene) {
    await client.meetups.join(await client.meetups.preview(scene.code), 'save');
  },
  async join(person, scene) {
    const { meetups } = person.client;
    const previewed = await meetups.preview(scene.code);
    await meetups.join(previewed, 'join');
    if (previewed.state === 'live') scene.joined.add(person);
  },
  setStatus({ client }, scene, pick) {
    client.sharing[['setOff', 'arrive', 'pause', 'resume'][pick % 4]](scene.id);
  },
  async leave(person, scene, pick) {
    const reason = pick % 2 ? 'cant_make_it' : undefined;
    await person.client.meetups.leave(scene.id, reason);
    if (!scene.joined.delete(person) || !reason) return;
    for (const witness of scene.joined) scene.told.add(`${witness.name} of ${person.name}`);
  },
  async remove({ client }, scene, pick) {
    const target = scene.other(client, pick);
    await client.api.call('removeMember', {
      params: { id: scene.id, profileId: target.client.identity.profileId },
    });
    scene.joined.delete(target);
  },
  handOver({ client }, scene, pick) {
    return client.meetups.handOver(scene.id, scene.other(client, pick).client.identity.profileId);
  },
  async reschedule({ client }, scene, pick) {
    const ahead = [20 * MINUTE, 50 * MINUTE, 90 * MINUTE][pick % 3] + pick;
    await client.meetups.edit(scene.id, { startsAt: client.now() + ahead });
    if (ahead > HOUR) scene.joined.clear();
  },
  move({ client }, scene, pick) {
    const { lat, lon } = away(pick * 40);
    return client.meetups.edit(scene.id, { destLat: lat, destLon: lon });
  },
  lock: ({ client }, scene, pick) => client.meetups.edit(scene.id, { locked: pick % 4 === 0 }),
  startNow: ({ client }, scene) => client.meetups.startNow(scene.id),
  async end({ client }, scene) {
    await client.api.call('endMeetup', { params: { id: scene.id } });
    scene.joined.clear();
  },
  async startAfresh(person, scene) {
    if (!person.device.network.isOnline) return;
    await person.client.account.eraseEverything();
    await person.client.identity.setProfile({ displayName: person.name, avatarId: 0 });
    scene.joined.delete(person);
  },
  toggleNetwork: ({ device }, _, pick) => device.setOnline(pick % 3 > 0),
  togglePolling({ device }) {
    device.network.blocksSockets = !device.network.blocksSockets;
    device.setOnline(true);
  },
  relaunch: (person) => person.relaunch(),
  jump: (_, scene, pick) => scene.world.advance([1, 6, 31, 45, 70][pick % 5] * MINUTE),
};

const HOST_ACTIONS = ['remove', 'handOver', 'reschedule', 'move', 'lock', 'startNow', 'end'];
const WEIGHTS = { join: 9, setStatus: 6, save: 3, jump: 3, leave: 2, startNow: 2, reschedule: 2 };

export const anyStep = fc.record({
  action: fc.oneof(
    ...Object.keys(ACTIONS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: name === 'end' ? 1 : 3 * (WEIGHTS[name] ?? 1),
    })),
  ),
  who: fc.nat(11),
  pick: fc.nat(59),
});

/** Host actions mostly fall to the host, and sometimes to someone who should be refused. */
export function perform({ action, who, pick }, scene) {
  const { people } = scene.world;
  const host = people.find(({ client }) => client.meetups.get(scene.id)?.me.role === 'host');
  const person = (HOST_ACTIONS.includes(action) && who > 3 && host) || people[who % people.length];
  return ACTIONS[action](person, scene, pick);
}
