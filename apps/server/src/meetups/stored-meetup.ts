import {
  type Group,
  type Instant,
  isOver,
  type LiveStatus,
  type MeetupRecord,
  type Membership,
  type Participant,
  type Profile,
  type ProfileId,
  type Role,
  stateAt,
  type View,
  viewFor,
} from '@meetup-eta/core';
import type { Flag, MeetupRow } from '../db/tables';
import { Refusal } from '../refusal';

export type StoredRecord = Omit<MeetupRow, keyof MeetupRecord> & MeetupRecord;

export interface Member extends Profile {
  profileId: ProfileId;
  savedAt: Instant;
  joinedLiveAt: Instant | null;
  turn: number;
  /** Replaced whole, never edited. A status that the server made up is not `fromDevice`. */
  live: Readonly<LiveStatus & { fromDevice: Flag }> | null;
}

/** All that is stored about one meetup, before any access rule. */
export interface StoredMeetup {
  record: StoredRecord;
  /** In turn. */
  members: Member[];
}

export function findMember({ members }: StoredMeetup, id: ProfileId): Member | undefined {
  return members.find((member) => member.profileId === id);
}

export function isHost({ record }: StoredMeetup, id: ProfileId): boolean {
  return record.hostId === id;
}

export function hasEnded({ record }: StoredMeetup, now: Instant): boolean {
  return isOver(stateAt(record, now));
}

function roleOf(meetup: StoredMeetup, id: ProfileId): Role {
  return isHost(meetup, id) ? 'host' : 'participant';
}

export function membershipOf(meetup: StoredMeetup, member: Member): Membership {
  return { role: roleOf(meetup, member.profileId), joinedLiveAt: member.joinedLiveAt, left: false };
}

export function groupOf(meetup: StoredMeetup): Group {
  const participants: Participant[] = [];
  for (const { profileId, displayName, avatarId, live } of meetup.members) {
    if (!live) continue;
    const { status, etaAt, updatedAt } = live;
    const role = roleOf(meetup, profileId);
    participants.push({ profileId, displayName, avatarId, role, status, etaAt, updatedAt });
  }
  return { participants, memberCount: meetup.members.length };
}

export function viewOf(meetup: StoredMeetup, viewer: ProfileId, now: Instant): View | null {
  const member = findMember(meetup, viewer);
  return viewFor(member && membershipOf(meetup, member), meetup.record, groupOf(meetup), now);
}

/** Whoever is not a member cannot tell a meetup from one that does not exist. */
export function requireView(
  meetup: StoredMeetup | undefined,
  viewer: ProfileId,
  now: Instant,
): View {
  const view = meetup && viewOf(meetup, viewer, now);
  if (!view) throw new Refusal('not_found');
  return view;
}
