import { setImmediate } from 'node:timers/promises';
import type { Context } from '../context';
import { openMeetup } from './change';

/** Few enough that statuses hardly wait, when a thousand plans go live on the hour. */
const PER_TRANSACTION = 4;

/** Takes every meetup that is due through go-live, expiry or erasure. Any number of servers may. */
export async function advanceMeetups(context: Context): Promise<void> {
  const { storage, clock } = context;
  while (!context.stopping.aborted) {
    const due = await storage.db
      .selectFrom('meetups')
      .select('id')
      .where('dueAt', '<=', clock.now())
      .orderBy('dueAt')
      .limit(PER_TRANSACTION)
      .execute();
    if (due.length === 0) return;
    const ids = due.map(({ id }) => id);
    await storage.transaction(async (tx) => {
      await tx.lock('meetups', ids);
      for (const id of ids) await openMeetup(context, tx, id, null);
    });
    await setImmediate();
  }
}
