import { statSync } from 'node:fs';
import type Sqlite from 'better-sqlite3';
import { PageGaps } from './sqlite-gaps';
import type { Database } from './tables';

/** Wiping holds up writes, so it goes a few pages at a time. */
const PAGES_PER_WIPE = 256;

/**
 * Makes a deleted row vanish from the bytes on disk. `secure_delete` zeroes the row, emptying the
 * log removes its earlier versions, and wiping the pages' gaps removes its stray copies. `VACUUM`
 * would remove those too, but blocks every write for as long as it takes to copy the database.
 */
export class Scrubber {
  /** The last run may have stopped before its sweep. */
  #mayHoldCopies = true;
  #gaps: PageGaps | undefined;

  constructor(
    private readonly connection: Sqlite.Database,
    private readonly db: Database,
  ) {}

  noteErasure(): void {
    this.#mayHoldCopies = true;
  }

  async scrub(): Promise<void> {
    await this.#betweenTransactions(() => this.#emptyLog());
  }

  /** A sweep that is cut short, as by a backup that is reading the log, is made again in full. */
  async sweep(stopping: AbortSignal): Promise<void> {
    const isDue = await this.#betweenTransactions(() => {
      if (!this.#emptyLog() || !this.#mayHoldCopies) return false;
      this.#mayHoldCopies = false;
      return true;
    });
    let isDone = !isDue;
    try {
      isDone ||= await this.#wipeAllGaps(stopping);
    } finally {
      if (!isDone) this.noteErasure();
    }
  }

  close(): void {
    this.#gaps?.close();
  }

  async #wipeAllGaps(stopping: AbortSignal): Promise<boolean> {
    const pageSize = Number(this.connection.pragma('page_size', { simple: true }));
    this.#gaps ??= new PageGaps(this.connection.name, pageSize);
    const soiled: number[] = [];
    for await (const found of this.#gaps.findSoiled()) {
      if (stopping.aborted) return false;
      const isBatch = soiled.push(...found) >= PAGES_PER_WIPE;
      if (isBatch && !(await this.#wipe(this.#gaps, soiled.splice(0)))) return false;
    }
    return soiled.length === 0 || this.#wipe(this.#gaps, soiled);
  }

  async #wipe(gaps: PageGaps, positions: number[]): Promise<boolean> {
    const { connection } = this;
    const wipeIfLogIsEmpty = connection.transaction(() => {
      // With the write lock held and nothing in the log, no process can be writing to the file.
      if (statSync(`${connection.name}-wal`).size > 0) return false;
      gaps.wipe(positions);
      return true;
    });
    const wasWiped = await this.#betweenTransactions(() => {
      if (!this.#emptyLog() || !wipeIfLogIsEmpty.immediate()) return false;
      // SQLite would write the copies back from its cache.
      connection.pragma('shrink_memory');
      return true;
    });
    await gaps.flush();
    return wasWiped;
  }

  #emptyLog(): boolean {
    const isBusy = this.connection.pragma('wal_checkpoint(truncate)', { simple: true });
    return !isBusy;
  }

  #betweenTransactions<T>(work: () => T): Promise<T> {
    return this.db.connection().execute(async () => work());
  }
}
