import { closeSync, openSync, readSync, realpathSync, statSync } from 'node:fs';
import type Sqlite from 'better-sqlite3';

// The layout is that of https://sqlite.org/fileformat2.html, "The Write-Ahead Log".
const HEADER = { bytes: 32, pageSizeAt: 8, saltAt: 16 };
const FRAME_HEADER_BYTES = 24;

/** Every write goes through the log, so whoever empties it can tell which pages have changed. */
export class WriteAheadLog {
  readonly #file: string;
  /** Their positions in the database file. Unknown once any write has gone by unseen. */
  #written: Set<number> | undefined;
  /**
   * What the log's header says unless SQLite has begun it again, over writes that we missed. Every
   * restart adds one to the salt, whereas the header's sequence number is each connection's own.
   */
  #salt: number | undefined;
  #dataVersion: unknown;

  constructor(private readonly connection: Sqlite.Database) {
    // SQLite follows links, and keeps the log beside the file that they lead to.
    this.#file = `${realpathSync(connection.name)}-wal`;
  }

  get size(): number {
    return statSync(this.#file).size;
  }

  /** Moves the log into the database. Fails while another process reads or writes it. */
  empty(): boolean {
    if (this.size > 0) {
      const salt = this.#noteWritten();
      const isBusy = this.connection.pragma('wal_checkpoint(truncate)', { simple: true });
      this.#salt = isBusy ? salt : salt + 1;
      if (isBusy) return false;
    }
    // It changes when another process writes.
    const dataVersion = this.connection.pragma('data_version', { simple: true });
    if (dataVersion !== this.#dataVersion) this.forgetWritten();
    this.#dataVersion = dataVersion;
    return true;
  }

  /** The pages written since the last call, if they are known. The log must be empty. */
  takeWritten(): number[] | undefined {
    const written = this.#written && [...this.#written];
    this.#written = new Set();
    return written;
  }

  forgetWritten(): void {
    this.#written = undefined;
  }

  /** Gives the first salt in the log's header. */
  #noteWritten(): number {
    const descriptor = openSync(this.#file, 'r');
    const word = Buffer.alloc(4);
    const numberAt = (position: number): number => {
      readSync(descriptor, word, { position });
      return word.readUInt32BE();
    };
    try {
      const salt = numberAt(HEADER.saltAt);
      if (salt !== this.#salt) this.forgetWritten();
      const [pageSize, end] = [numberAt(HEADER.pageSizeAt), this.size];
      for (let at = HEADER.bytes; this.#written && at < end; at += FRAME_HEADER_BYTES + pageSize) {
        this.#written.add((numberAt(at) - 1) * pageSize);
      }
      return salt;
    } finally {
      closeSync(descriptor);
    }
  }
}
