import { hash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { DAY, destinationOf, MINUTE } from '@meetup-eta/core';
import type { Context } from '../context';
import type { Tables } from '../db/tables';
import { describeError } from '../log';
import { openMeetup } from '../meetups/change';
import { save } from '../meetups/save';

/** Longer than a build may take. After it, another server may try. */
const LEASE = 4 * MINUTE;

type Build = Pick<Tables['fields'], 'meetupId' | 'id' | 'attempts'>;

/** Makes the pass that builds every field that is due. The table is the queue, so it survives a restart. */
export function fieldBuilds(): (context: Context) => Promise<void> {
  let knownRoads: string | undefined;
  return async (context) => {
    const roads = roadsOf(context);
    if (!roads) return;
    if (roads !== knownRoads) await retryWithNewRoads(context, roads);
    knownRoads = roads;
    while (!context.stopping.aborted) {
      const build = await claim(context);
      if (!build) return;
      await attempt(context, build, roads);
      await setImmediate();
    }
  };
}

/** Names the roads that this server has, if it has any. */
function roadsOf({ regions, settings }: Context): string | undefined {
  const sources = settings.VALHALLA_URL
    ? [settings.VALHALLA_URL]
    : regions.list().filter(({ hasRoads }) => hasRoads);
  return sources.length > 0 ? hash('sha1', JSON.stringify(sources), 'base64url') : undefined;
}

async function retryWithNewRoads({ storage }: Context, roads: string): Promise<void> {
  await storage.db
    .updateTable('fields')
    .set({ dueAt: 0, triedRegions: null })
    .where('triedRegions', '!=', roads)
    .execute();
}

/** Newest first, since someone is waiting for that one. */
async function claim({ storage: { db }, clock }: Context): Promise<Build | undefined> {
  const now = clock.now();
  const due = db.selectFrom('fields').select('meetupId').where('dueAt', '<=', now);
  return db
    .updateTable('fields')
    .set({ dueAt: now + LEASE })
    .where('meetupId', '=', due.orderBy('dueAt', 'desc').limit(1))
    .where('dueAt', '<=', now)
    .returning(['meetupId', 'id', 'attempts'])
    .executeTakeFirst();
}

async function attempt(context: Context, build: Build, roads: string): Promise<void> {
  const { storage, clock, regions, metrics } = context;
  const row = storage.db
    .updateTable('fields')
    .where('meetupId', '=', build.meetupId)
    .where('id', '=', build.id);
  const meetup = await storage.db
    .selectFrom('meetups')
    .select(['destLat', 'destLon'])
    .where('id', '=', build.meetupId)
    .executeTakeFirst();
  if (!meetup) return;

  try {
    const bytes = await regions.buildField(destinationOf(meetup));
    if (bytes) await publish(context, build, bytes);
    else await row.set({ dueAt: null, triedRegions: roads }).execute();
    metrics.fields.inc({ outcome: bytes ? 'built' : 'no_roads' });
  } catch (error) {
    if (context.stopping.aborted) {
      await row.set({ dueAt: clock.now() }).execute();
      return;
    }
    context.log.warn(describeError(error), 'field build failed');
    metrics.fields.inc({ outcome: 'failed' });
    const wait = Math.min(MINUTE * 2 ** build.attempts, DAY);
    await row.set({ dueAt: clock.now() + wait, attempts: build.attempts + 1 }).execute();
  }
}

function publish(context: Context, { meetupId, id }: Build, bytes: Uint8Array): Promise<void> {
  return context.storage.transaction(async (tx) => {
    const change = await openMeetup(context, tx, meetupId, null);
    const stillWanted = await tx.db
      .updateTable('fields')
      .set({ bytes: Buffer.from(bytes), dueAt: null })
      .where('meetupId', '=', meetupId)
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirst();
    if (!change || !stillWanted) return;
    change.record.fieldId = id;
    await save(change);
  });
}
