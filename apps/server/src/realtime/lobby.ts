import { SECOND } from '@meetup-eta/core';
import { networksOf } from '../limits/address';
import { Refusal } from '../refusal';
import type { Connection } from './connection';

const TIME_FOR_HELLO = 10 * SECOND;
/** The whole server holds this many times what one address may. */
const ADDRESSES = 10;

/** Sockets that have yet to say who they are. They cost nothing to open, so they are few and brief. */
export class Lobby {
  readonly #waiting = new Map<Connection, { network: string; deadline: NodeJS.Timeout }>();
  readonly #counts = new Map<string, number>();

  constructor(private readonly perAddress: number) {}

  hasRoomFor(address: string): boolean {
    const count = this.#counts.get(networksOf(address)[0]) ?? 0;
    return count < this.perAddress && this.#waiting.size < this.perAddress * ADDRESSES;
  }

  enter(connection: Connection, address: string): void {
    const [network] = networksOf(address);
    const deadline = setTimeout(() => {
      connection.dismiss(new Refusal('unauthorized', 'No hello came in time.'));
    }, TIME_FOR_HELLO);
    this.#waiting.set(connection, { network, deadline });
    this.#counts.set(network, (this.#counts.get(network) ?? 0) + 1);
  }

  leave(connection: Connection): void {
    const entry = this.#waiting.get(connection);
    if (!entry) return;
    clearTimeout(entry.deadline);
    this.#waiting.delete(connection);
    const count = (this.#counts.get(entry.network) ?? 0) - 1;
    if (count > 0) this.#counts.set(entry.network, count);
    else this.#counts.delete(entry.network);
  }
}
