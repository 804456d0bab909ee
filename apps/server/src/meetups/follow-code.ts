import { isOver, readCode, stateAt } from '@meetup-eta/core';
import type { Context } from '../context';
import type { Tables } from '../db/tables';
import { Refusal } from '../refusal';
import { openMeetup } from './change';
import { loadRecord } from './load';
import type { StoredRecord } from './stored-meetup';

/** The meetup that a typed or pasted code leads to. Every way of trying a code comes through here. */
export async function followCode(
  context: Context,
  typed: string,
  address: string,
): Promise<StoredRecord> {
  const { code, complete } = readCode(typed);
  const entry = complete ? await lookUp(context, code) : undefined;
  // An ended or replaced code is no miss: a whole party may still hold that link.
  await context.limits.guess(address, !entry);
  return recordBehind(context, entry);
}

function lookUp({ storage }: Context, code: string): Promise<Tables['codes'] | undefined> {
  return storage.db.selectFrom('codes').selectAll().where('code', '=', code).executeTakeFirst();
}

async function recordBehind(context: Context, entry?: Tables['codes']): Promise<StoredRecord> {
  if (!entry || entry.replaced) throw new Refusal('unknown_code');
  const { storage, clock } = context;
  const record = entry.meetupId ? await loadRecord(storage.db, entry.meetupId) : undefined;
  if (record && !isOver(stateAt(record, clock.now()))) return record;
  if (!record?.repeatsWeekly) throw new Refusal('ended');

  // The minute job has yet to make next week's.
  await storage.transaction((tx) => openMeetup(context, tx, record.id, null));
  return recordBehind(context, await lookUp(context, entry.code));
}
