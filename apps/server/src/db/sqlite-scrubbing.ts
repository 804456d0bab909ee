import { DAY, type Instant } from '@meetup-eta/core';
import { sql } from 'kysely';
import type { Storage } from './storage';
import type { Database } from './tables';

const MEGABYTE = 1024 * 1024;
/** Rewriting blocks the server, so a small file is rewritten at once and a larger one daily. */
const REWRITTEN_AT_ONCE = 16 * MEGABYTE;
const REWRITTEN_DAILY = 256 * MEGABYTE;

/**
 * `secure_delete` zeroes a deleted row, and emptying the log removes its earlier versions. But when
 * SQLite moves a row to another page it can leave a copy behind, which only a rewrite removes.
 */
export function scrubbing(db: Database): Pick<Storage, 'noteErasure' | 'scrub' | 'sweep'> {
  // The last run may have stopped before its sweep.
  let mayHoldCopies = true;
  let rewrittenAt: Instant | undefined;

  async function scrub(): Promise<void> {
    await sql`pragma wal_checkpoint(truncate)`.execute(db);
  }

  async function isRewriteDue(age: number): Promise<boolean> {
    const { rows } = await sql<{ bytes: number }>`
      select (page_count - freelist_count) * page_size as bytes
      from pragma_page_count, pragma_freelist_count, pragma_page_size`.execute(db);
    return rows.some(({ bytes }) => bytes <= (age < DAY ? REWRITTEN_AT_ONCE : REWRITTEN_DAILY));
  }

  return {
    noteErasure() {
      mayHoldCopies = true;
    },
    scrub,
    async sweep(now) {
      rewrittenAt ??= now;
      try {
        if (!mayHoldCopies || !(await isRewriteDue(now - rewrittenAt))) return;
        rewrittenAt = now;
        await sql`vacuum`.execute(db);
        mayHoldCopies = false;
      } finally {
        await scrub();
      }
    },
  };
}
