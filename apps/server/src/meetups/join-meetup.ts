import { MAX_MEMBERS, stateAt } from '@meetup-eta/core';
import type { Tables } from '../db/tables';
import type { Handler } from '../http/handler';
import { holdProfile } from '../identities/profiles';
import { Refusal } from '../refusal';
import { openMeetup } from './change';
import type { Change } from './draft';
import { followCode } from './follow-code';
import { admit, joinLive, wasRemoved } from './members';
import { save } from './save';
import { findMember, hasEnded, type Member, requireView } from './stored-meetup';

export const joinMeetup: Handler<'joinMeetup'> = async (context, { caller, body, address }) => {
  const { id, code } = await followCode(context, body.code, address);
  return context.storage.transaction(async (tx) => {
    const profile = await holdProfile(tx, caller);
    const change = await openMeetup(context, tx, id, caller);
    if (!change || hasEnded(change, change.now)) throw new Refusal('ended');
    if (change.record.code !== code) throw new Refusal('unknown_code');

    const member = findMember(change, caller) ?? (await admitGuest(change, profile));
    const isLive = stateAt(change.record, change.now) === 'live';
    if (body.intent === 'join' && !isLive) throw new Refusal('not_live');
    if (body.intent !== 'save' && isLive) joinLive(change, member);
    await save(change);
    return requireView(change, caller, change.now);
  });
};

async function admitGuest(change: Change, profile: Tables['profiles']): Promise<Member> {
  if (await wasRemoved(change, profile.id)) throw new Refusal('removed');
  if (change.record.locked) throw new Refusal('locked');
  if (change.members.length >= MAX_MEMBERS) throw new Refusal('meetup_full');
  return admit(change, profile);
}
