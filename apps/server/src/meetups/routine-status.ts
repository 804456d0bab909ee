import type { Instant } from '@meetup-eta/core';
import { type CompiledQuery, sql } from 'kysely';
import type { Database } from '../db/tables';
import type { StatusWrite } from './store-statuses';

/** Built once, since building it costs ten times as much as running it. */
const templates = new WeakMap<object, CompiledQuery>();

/**
 * Stores a status that can change nothing but its own row, which nearly all do: from a participant
 * of a running meetup, in order, and neither an arrival nor its undoing. False for any other.
 */
export async function storeRoutineStatus(
  db: Database,
  { meetupId, profileId, status: { status, etaAt, updatedAt } }: StatusWrite,
  now: Instant,
): Promise<boolean> {
  if (status === 'arrived') return false;
  const parameters = [status, etaAt, updatedAt, meetupId, profileId, updatedAt, now, updatedAt];
  const { numAffectedRows } = await db.executeQuery({ ...templateFor(db), parameters });
  return numAffectedRows === 1n;
}

function templateFor(db: Database): CompiledQuery {
  const { adapter } = db.getExecutor();
  let template = templates.get(adapter);
  if (!template) {
    const slot = sql.val(null);
    template = sql`
      update live_status set status = ${slot}, "etaAt" = ${slot}, "updatedAt" = ${slot}, "fromDevice" = 1
      where "meetupId" = ${slot} and "profileId" = ${slot}
        and "updatedAt" <= ${slot} and status <> 'arrived'
        and exists (
          select 1 from meetups
          where id = live_status."meetupId" and "expiresAt" > ${slot} and "movedAt" <= ${slot}
        )`.compile(db);
    templates.set(adapter, template);
  }
  return template;
}
