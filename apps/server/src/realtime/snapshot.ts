import { hash } from 'node:crypto';
import {
  type Group,
  type Instant,
  type MeetupId,
  type Participant,
  type ProfileId,
  toStatusRow,
  type View,
  viewFor,
} from '@meetup-eta/core';
import type { StatusEvent, Touched } from '../db/events';
import { groupOf, type Member, membershipOf, type StoredMeetup } from '../meetups/stored-meetup';
import { sendChanges } from './changes';
import type { Connection } from './connection';
import { toWire } from './wire';

export interface Subscriber {
  readonly connection: Connection;
  readonly profileId: ProfileId;
  seesGroup: boolean;
  /** A digest of the last view they were sent, leaving out its participants. */
  shown: string | null;
}

interface Sight {
  view: View;
  digest: string;
  wire?: Buffer;
}

/** A meetup as just read, and what each subscriber must be sent to agree with it. */
export class Snapshot {
  readonly #group: Group;
  readonly #members: Map<ProfileId, Member>;
  /** Members with the same role and access see the same view, so it is worked out once. */
  readonly #sights = new Map<string, Sight | null>();

  constructor(
    private readonly meetupId: MeetupId,
    private readonly meetup: StoredMeetup | undefined,
    private readonly now: Instant,
  ) {
    this.#group = meetup ? groupOf(meetup) : { participants: [], memberCount: 0 };
    this.#members = new Map(meetup?.members.map((member) => [member.profileId, member]));
  }

  get groupSize(): number {
    return this.#group.participants.length;
  }

  /** Gives back the connections that may no longer see anything. */
  update(subscribers: Subscriber[], touched: Touched, statuses: StatusEvent[]): Connection[] {
    const gone: Connection[] = [];
    const needChanges: Subscriber[] = [];
    for (const subscriber of subscribers) {
      const { connection } = subscriber;
      const sight = this.#sightOf(subscriber.profileId);
      if (!sight) {
        connection.sendFrame({ type: 'gone', meetupId: this.meetupId });
        gone.push(connection);
      } else if (
        sight.digest !== subscriber.shown ||
        (touched === 'everyone' && subscriber.seesGroup)
      ) {
        subscriber.shown = sight.digest;
        subscriber.seesGroup = sight.view.me.joinedLive;
        sight.wire ??= toWire({ type: 'view', view: sight.view });
        connection.renewMark();
        connection.sendWire(sight.wire);
      } else {
        needChanges.push(subscriber);
      }
    }
    if (touched !== 'everyone') this.#sendChanges(needChanges, new Set(touched), statuses);
    return gone;
  }

  #sightOf(profileId: ProfileId): Sight | null {
    const member = this.#members.get(profileId);
    if (!this.meetup || !member) return null;
    const membership = membershipOf(this.meetup, member);
    const kind = `${membership.role} ${membership.joinedLiveAt === null}`;
    if (!this.#sights.has(kind)) {
      const view = viewFor(membership, this.meetup.record, this.#group, this.now);
      const digest = hash('sha1', JSON.stringify({ ...view, participants: [] }), 'base64url');
      this.#sights.set(kind, view && { view, digest });
    }
    return this.#sights.get(kind) ?? null;
  }

  /** Statuses that waited for the read go out as they now stand, since it may have overtaken them. */
  #sendChanges(audience: Subscriber[], touched: Set<ProfileId>, waited: StatusEvent[]): void {
    const { participants } = this.#group;
    const byId = new Map<ProfileId, Participant>(
      participants.map((each) => [each.profileId, each]),
    );
    const joined = participants.filter(({ profileId }) => touched.has(profileId));
    const left = [...touched].filter((id) => !byId.has(id));
    const turnover = {
      meetupId: this.meetupId,
      ...(joined.length > 0 && { joined }),
      ...(left.length > 0 && { left }),
    };
    const statuses = waited.flatMap((event) => {
      const current = byId.get(event.row[0]);
      return current ? { ...event, row: toStatusRow(current.profileId, current) } : [];
    });
    sendChanges(audience, turnover, statuses);
  }
}
