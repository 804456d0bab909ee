import { randomUUID } from 'node:crypto';
import type { ProfileId } from '@meetup-eta/core';
import type { Handler } from '../http/handler';
import { findBySecret, hashOf, newSecret, signIn } from './secrets';

export const createIdentity: Handler<'createIdentity'> = async (context, call) => {
  const { secret = newSecret(), displayName, avatarId } = call.body;
  await context.limits.newIdentity(call.address);
  const profile = await context.storage.transaction(async (tx) => {
    await tx.lockName(hashOf(secret));
    const fromEarlierTry = await findBySecret(tx.db, secret);
    if (fromEarlierTry) return fromEarlierTry;

    const now = context.clock.now();
    const id = randomUUID() as ProfileId;
    const created = { id, displayName, avatarId, createdAt: now, lastSeenAt: now };
    await tx.db.insertInto('profiles').values(created).execute();
    await tx.db
      .insertInto('secrets')
      .values({ hash: hashOf(secret), profileId: id })
      .execute();
    return created;
  });
  return signIn(context, profile, secret, call.cookie);
};
