import type { MeetupId, ProfileId } from '@meetup-eta/core';
import type { Context } from '../context';
import type { Event } from '../db/events';
import { refusalFor } from '../failure';
import { profileOf } from '../identities/profiles';
import { unreadNotices } from '../push/inbox';
import { Refusal } from '../refusal';
import type { Connection } from './connection';
import { Room } from './room';

/** Knows who is connected to this server, and passes each commit's events to those they concern. */
export class Hub {
  readonly #rooms = new Map<MeetupId, Room>();
  readonly #people = new Map<ProfileId, Connection[]>();

  constructor(private readonly context: Context) {}

  admit(connection: Connection, profileId: ProfileId): void {
    const others = this.#people.get(profileId) ?? [];
    const limit = this.context.settings.LIMIT_SOCKETS_PER_IDENTITY;
    if (others.length >= limit) {
      throw new Refusal('limit_reached', `An identity can have ${limit} sockets open.`);
    }
    connection.profileId = profileId;
    this.#people.set(profileId, others.concat(connection));
    this.context.metrics.sockets.inc();
  }

  forget(connection: Connection): void {
    const { profileId } = connection;
    if (!profileId) return;
    for (const room of connection.rooms) room.unsubscribe(connection);
    const others = this.#connectionsOf(profileId).filter((each) => each !== connection);
    if (others.length > 0) this.#people.set(profileId, others);
    else this.#people.delete(profileId);
    this.context.metrics.sockets.dec();
  }

  subscribe(connection: Connection, profileId: ProfileId, meetupId: MeetupId): void {
    const room = this.#rooms.get(meetupId) ?? new Room(this.context, this.#rooms, meetupId);
    this.#rooms.set(meetupId, room);
    room.subscribe(connection, profileId);
    room.flush();
  }

  async sendUnread(connections: Connection[], profileId: ProfileId): Promise<void> {
    const notices = await unreadNotices(this.context.storage.db, profileId);
    if (notices.length === 0) return;
    for (const connection of connections) connection.sendFrame({ type: 'notices', notices });
  }

  deliver(events: Event[]): void {
    const stirred: Room[] = [];
    for (const event of events) {
      if (event.type === 'status' || event.type === 'meetup') {
        const room = this.#rooms.get(event.meetupId);
        if (event.type === 'status') room?.noteStatus(event);
        else room?.noteChange(event.touched);
        if (room) stirred.push(room);
      } else if (event.type === 'notice') {
        for (const connection of this.#connectionsOf(event.profileId)) {
          connection.sendFrame({ type: 'notices', notices: [event.notice] });
        }
      } else if (event.type === 'identity_erased') {
        this.#dismiss(event.profileId, new Refusal('unauthorized'));
      } else {
        void this.#resync();
      }
    }
    for (const room of stirred) room.flush();
  }

  #connectionsOf(profileId: ProfileId): Connection[] {
    return this.#people.get(profileId) ?? [];
  }

  #dismiss(profileId: ProfileId, refusal: Refusal): void {
    for (const connection of this.#connectionsOf(profileId)) connection.dismiss(refusal);
  }

  async #resync(): Promise<void> {
    for (const room of this.#rooms.values()) {
      room.noteChange('everyone');
      room.flush();
    }
    for (const [profileId, connections] of [...this.#people]) {
      if (this.context.stopping.aborted) return;
      await profileOf(this.context.storage.db, profileId)
        .then(() => this.sendUnread(connections, profileId))
        .catch((error) => this.#dismiss(profileId, refusalFor(this.context, error)));
    }
  }
}
