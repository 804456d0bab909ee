import { MINUTE } from '@meetup-eta/core';
import type { Handler } from '../http/handler';
import { hashOf, newSecret } from './secrets';

const TICKET_LIFETIME = 10 * MINUTE;

/** An identity has one ticket at a time: a new one withdraws the last. */
export const createHandoff: Handler<'createHandoff'> = async ({ storage, clock }, { caller }) => {
  const ticket = newSecret();
  const handoff = { hash: hashOf(ticket), expiresAt: clock.now() + TICKET_LIFETIME };
  await storage.db
    .insertInto('handoffs')
    .values({ ...handoff, profileId: caller })
    .onConflict((conflict) => conflict.column('profileId').doUpdateSet(handoff))
    .execute();
  return { ticket, expiresAt: handoff.expiresAt };
};
