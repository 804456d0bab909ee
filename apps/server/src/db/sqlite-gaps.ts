import { closeSync, fdatasync, openSync, read, readSync, writeSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { promisify } from 'node:util';
import { chunksOf } from './chunks';

// The layout is that of https://sqlite.org/fileformat2.html, "B-tree Pages".
const HEADER_BYTES_BY_TYPE = new Map([
  [0x02, 12],
  [0x05, 12],
  [0x0a, 8],
  [0x0d, 8],
]);

/**
 * Every other kind of page begins with a page number. Up to this one, its first byte cannot be
 * taken for a b-tree page's type. That is 128 GB.
 */
export const MAX_PAGES = 2 ** 25 - 1;

const PAGES_PER_READ = 256;

interface Gap {
  start: number;
  length: number;
}

/**
 * Between a b-tree page's cell pointers and its cells lies a gap that SQLite never reads. When it
 * moves rows to another page it can leave copies there, which `secure_delete` knows nothing of.
 */
export class PageGaps {
  readonly #descriptor: number;
  readonly #zeros: Buffer;
  readonly #page: Buffer;

  constructor(
    file: string,
    private readonly pageSize: number,
  ) {
    this.#descriptor = openSync(file, 'r+');
    this.#zeros = Buffer.alloc(pageSize);
    this.#page = Buffer.alloc(pageSize);
  }

  /** For each stretch of the file, the positions of pages with something in their gap. */
  async *findAll(): AsyncGenerator<number[]> {
    const buffer = Buffer.alloc(PAGES_PER_READ * this.pageSize);
    for (let start = 0; ; start += buffer.length) {
      const { bytesRead } = await promisify(read)(this.#descriptor, { buffer, position: start });
      if (bytesRead === 0) return;
      const soiled = [];
      for (let at = 0; at + this.pageSize <= bytesRead; at += this.pageSize) {
        if (this.#soiledGap(buffer.subarray(at, at + this.pageSize))) soiled.push(start + at);
      }
      yield soiled;
    }
  }

  /** The same for a few pages, which were written lately and so are read at once. */
  async *findAmong(positions: readonly number[]): AsyncGenerator<number[]> {
    for (const chunk of chunksOf(positions, PAGES_PER_READ)) {
      yield chunk.filter((position) => this.#soiledGapAt(position));
      await setImmediate();
    }
  }

  /** Nothing else may write to the file meanwhile. No byte in use is written, so a crash is safe. */
  wipe(positions: readonly number[]): void {
    for (const position of positions) {
      const gap = this.#soiledGapAt(position);
      if (gap) writeSync(this.#descriptor, this.#zeros, 0, gap.length, position + gap.start);
    }
  }

  flush(): Promise<void> {
    return promisify(fdatasync)(this.#descriptor);
  }

  /** Only after SQLite has closed the file: closing any descriptor drops all of a process's locks. */
  close(): void {
    closeSync(this.#descriptor);
  }

  #soiledGapAt(position: number): Gap | undefined {
    const isWhole = readSync(this.#descriptor, this.#page, { position }) === this.pageSize;
    return isWhole ? this.#soiledGap(this.#page) : undefined;
  }

  #soiledGap(page: Buffer): Gap | undefined {
    const headerBytes = HEADER_BYTES_BY_TYPE.get(page.readUInt8(0));
    if (!headerBytes) return undefined;
    const start = headerBytes + 2 * page.readUInt16BE(3);
    const gap = page.subarray(start, page.readUInt16BE(5));
    return gap.equals(this.#zeros.subarray(0, gap.length))
      ? undefined
      : { start, length: gap.length };
  }
}
