import { SECOND } from '@meetup-eta/core';
import { Refusal } from '../refusal';
import { networksOf } from './address';

/** For a caller past such a count. What it holds ends or times out in about this time. */
export function tooManyOpen(): Refusal {
  return Refusal.rateLimited(10 * SECOND);
}

/** How many of something each address holds open on this server. */
export class AddressCount<Held> {
  readonly #networks = new Map<Held, string>();
  readonly #counts = new Map<string, number>();

  constructor(private readonly perAddress: number) {}

  hasRoomFor(address: string): boolean {
    return (this.#counts.get(networksOf(address)[0]) ?? 0) < this.perAddress;
  }

  add(held: Held, address: string): void {
    const [network] = networksOf(address);
    this.#networks.set(held, network);
    this.#counts.set(network, (this.#counts.get(network) ?? 0) + 1);
  }

  /** Safe to repeat. */
  delete(held: Held): void {
    const network = this.#networks.get(held);
    if (!network) return;
    this.#networks.delete(held);
    const count = (this.#counts.get(network) ?? 0) - 1;
    if (count > 0) this.#counts.set(network, count);
    else this.#counts.delete(network);
  }
}
