import type { ProfileId } from '@meetup-eta/core';
import type { Transaction } from '../db/storage';
import type { Database, Tables } from '../db/tables';
import { Refusal } from '../refusal';

export async function profileOf(db: Database, id: ProfileId): Promise<Tables['profiles']> {
  const profile = await db
    .selectFrom('profiles')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!profile) throw new Refusal('unauthorized');
  return profile;
}

/** Keeps an identity from being erased, or from entering another meetup, until the commit. */
export async function holdProfile(tx: Transaction, id: ProfileId): Promise<Tables['profiles']> {
  await tx.lock('profiles', [id]);
  return profileOf(tx.db, id);
}
