import { randomInt } from 'node:crypto';
import type { Duplex } from 'node:stream';
import { CLOSE_CODE, type ErrorCode, type ProfileId, type ServerFrame } from '@meetup-eta/core';
import { WebSocket } from 'ws';
import type { Refusal } from '../refusal';
import type { Room } from './room';
import { toWire } from './wire';
import { descriptorOf, writeThrough } from './write-through';

/** A reader that is this far behind has stopped. It gets whole views when it comes back. */
export const MAX_BACKLOG_BYTES = 1024 * 1024;

const TRY_AGAIN_LATER = 1013;
const CLOSE_CODES: Partial<Record<ErrorCode, number>> = {
  invalid_request: CLOSE_CODE.badFrame,
  unauthorized: CLOSE_CODE.unauthorized,
  limit_reached: CLOSE_CODE.overLimit,
  rate_limited: CLOSE_CODE.overLimit,
};

/** Begins at random, so that two servers' marks do not meet. */
let lastMark = randomInt(2 ** 29);

const withUnsent: Connection[] = [];

function writeAllUnsent(): void {
  for (const connection of withUnsent.splice(0)) connection.writeUnsent();
}

/** A socket and the little that is kept with it. It has no timer or closure of its own. */
export class Connection extends WebSocket {
  #stream!: Duplex;
  #descriptor = -1;
  declare private readonly _receiver: { _fragments: Buffer[] };
  #fragments!: Buffer[];
  /** Set once the token in `hello` has been checked. */
  profileId: ProfileId | undefined;
  /** While the token is being checked. Frames that come meanwhile wait for it. */
  greeting: Promise<void> | undefined;
  rooms: Room[] = [];
  silentSweeps = 0;
  /**
   * Goes with each status from this socket, to spare it the echo. Sending a view renews it, since
   * the view may have been read before that status was stored.
   */
  mark = 0;
  #unsent: [Buffer, ...Buffer[]] | undefined;

  attach(stream: Duplex): void {
    this.#stream = stream;
    this.#descriptor = descriptorOf(stream);
    this.#fragments = this._receiver._fragments;
  }

  /**
   * ws abandons its list of fragments with the message still in it. The list has grown old waiting,
   * so the message would stay until a full collection. Emptied and used again, it holds nothing.
   */
  releaseMessage(): void {
    this.#fragments.length = 0;
    this._receiver._fragments = this.#fragments;
  }

  renewMark(): void {
    this.mark = ++lastMark;
  }

  sendFrame(frame: ServerFrame): void {
    this.sendWire(toWire(frame));
  }

  /**
   * Frames go out together once the code that is running has ended. A socket with several gets one
   * write, and making frames is not slowed by the system calls that would come between them.
   */
  sendWire(bytes: Buffer): void {
    if (this.#unsent) {
      this.#unsent.push(bytes);
      return;
    }
    this.#unsent = [bytes];
    if (withUnsent.push(this) === 1) process.nextTick(writeAllUnsent);
  }

  writeUnsent(): void {
    const frames = this.#unsent;
    this.#unsent = undefined;
    if (!frames || this.readyState !== WebSocket.OPEN || this.dropIfStalled()) return;
    const bytes = frames.length === 1 ? frames[0] : Buffer.concat(frames);
    writeThrough(this.#stream, this.#descriptor, bytes);
  }

  override close(code?: number, reason?: string | Buffer): void {
    this.writeUnsent();
    super.close(code, reason);
  }

  dropIfStalled(): boolean {
    const isStalled = this.#stream.writableLength > MAX_BACKLOG_BYTES;
    if (isStalled) this.terminate();
    return isStalled;
  }

  /** Says why, then closes. */
  dismiss({ code, detail }: Refusal): void {
    this.sendFrame({ type: 'refused', error: detail });
    this.close(CLOSE_CODES[code] ?? TRY_AGAIN_LATER, code);
  }
}
