import { SECOND } from '@meetup-eta/core';
import { AddressCount } from '../limits/address-count';
import { Refusal } from '../refusal';
import type { Connection } from './connection';

const TIME_FOR_HELLO = 10 * SECOND;
/** The whole server holds this many times what one address may. */
const ADDRESSES = 10;

/** Sockets that have yet to say who they are. They cost nothing to open, so they are few and brief. */
export class Lobby {
  readonly #deadlines = new Map<Connection, NodeJS.Timeout>();
  readonly #waiting: AddressCount<Connection>;

  constructor(private readonly perAddress: number) {
    this.#waiting = new AddressCount(perAddress);
  }

  hasRoomFor(address: string): boolean {
    return this.#waiting.hasRoomFor(address) && this.#deadlines.size < this.perAddress * ADDRESSES;
  }

  enter(connection: Connection, address: string): void {
    const deadline = setTimeout(() => {
      connection.dismiss(new Refusal('unauthorized', 'No hello came in time.'));
    }, TIME_FOR_HELLO);
    this.#deadlines.set(connection, deadline);
    this.#waiting.add(connection, address);
  }

  leave(connection: Connection): void {
    clearTimeout(this.#deadlines.get(connection));
    this.#deadlines.delete(connection);
    this.#waiting.delete(connection);
  }
}
