import { hash, randomBytes } from 'node:crypto';
import { DAY, type Profile, type ProfileId } from '@meetup-eta/core';
import type { Context } from '../context';
import type { Database, Tables } from '../db/tables';
import type { IdentityCookie } from '../http/identity-cookie';

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** Secrets are long and random, so a fast hash is enough. */
export function hashOf(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

export function findBySecret(
  db: Database,
  secret: string,
): Promise<Tables['profiles'] | undefined> {
  return db
    .selectFrom('secrets')
    .innerJoin('profiles', 'profiles.id', 'secrets.profileId')
    .selectAll('profiles')
    .where('hash', '=', hashOf(secret))
    .executeTakeFirst();
}

export interface WholeIdentity extends Profile {
  profileId: ProfileId;
  secret: string;
  token: string;
}

const NOTE_USE_EVERY = DAY;

/** Gives a token to whoever has shown an identity's secret, and renews their cookie. */
export async function signIn(
  { storage, clock, tokens }: Context,
  { id, displayName, avatarId, lastSeenAt }: Tables['profiles'],
  secret: string,
  cookie: IdentityCookie,
): Promise<WholeIdentity> {
  const now = clock.now();
  if (now - lastSeenAt >= NOTE_USE_EVERY) {
    await storage.db
      .updateTable('profiles')
      .set({ lastSeenAt: now })
      .where('id', '=', id)
      .execute()
      .catch((error) => {
        // A full disk must not keep people from reading. The next token tries again.
        if (!storage.isOutage(error)) throw error;
      });
  }
  cookie.write(secret);
  return { profileId: id, displayName, avatarId, secret, token: await tokens.issue(id) };
}
