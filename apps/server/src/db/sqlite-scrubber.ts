import type Sqlite from 'better-sqlite3';
import { PageGaps } from './sqlite-gaps';
import { WriteAheadLog } from './sqlite-log';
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
  readonly #log: WriteAheadLog;

  constructor(
    private readonly connection: Sqlite.Database,
    private readonly db: Database,
  ) {
    this.#log = new WriteAheadLog(connection);
  }

  noteErasure(): void {
    this.#mayHoldCopies = true;
  }

  async scrub(): Promise<void> {
    await this.#betweenTransactions(() => this.#log.empty());
  }

  /**
   * Only a page that was written since the last sweep can hold a copy. A sweep that is cut short,
   * as by a backup that is reading the log, is made again through the whole file.
   */
  async sweep(stopping: AbortSignal): Promise<void> {
    const due = await this.#betweenTransactions(() => {
      if (!this.#log.empty() || !this.#mayHoldCopies) return null;
      this.#mayHoldCopies = false;
      return { pages: this.#log.takeWritten() };
    });
    if (!due) return;
    let isDone = false;
    try {
      isDone = await this.#wipeGaps(due.pages, stopping);
    } finally {
      if (!isDone) {
        this.noteErasure();
        this.#log.forgetWritten();
      }
    }
  }

  close(): void {
    this.#gaps?.close();
  }

  async #wipeGaps(pages: number[] | undefined, stopping: AbortSignal): Promise<boolean> {
    const pageSize = Number(this.connection.pragma('page_size', { simple: true }));
    this.#gaps ??= new PageGaps(this.connection.name, pageSize);
    const soiled: number[] = [];
    for await (const found of pages ? this.#gaps.findAmong(pages) : this.#gaps.findAll()) {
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
      if (this.#log.size > 0) return false;
      gaps.wipe(positions);
      return true;
    });
    const wasWiped = await this.#betweenTransactions(() => {
      if (!this.#log.empty() || !wipeIfLogIsEmpty.immediate()) return false;
      // SQLite would write the copies back from its cache.
      connection.pragma('shrink_memory');
      return true;
    });
    await gaps.flush();
    return wasWiped;
  }

  #betweenTransactions<T>(work: () => T): Promise<T> {
    return this.db.connection().execute(async () => work());
  }
}
