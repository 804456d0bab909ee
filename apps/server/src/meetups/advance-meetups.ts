import { setTimeout as pause } from 'node:timers/promises';
import type { Instant } from '@meetup-eta/core';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import { openMeetup } from './change';

const selectNextDue = prepared((db, now: Instant) =>
  db.selectFrom('meetups').select('id').where('dueAt', '<=', now).orderBy('dueAt').limit(1),
);

/** Takes every meetup that is due through go-live, expiry or erasure. Any number of servers may. */
export async function advanceMeetups(context: Context): Promise<void> {
  const { storage, clock } = context;
  while (!context.stopping.aborted) {
    const [due] = (await selectNextDue(storage.db, clock.now())).rows;
    if (!due) return;
    const startedAt = performance.now();
    await storage.transaction((tx) => openMeetup(context, tx, due.id, null));
    // When a thousand plans go live on the hour, statuses and calls still get half of the time.
    await pause(performance.now() - startedAt);
  }
}
