import type { CompiledQuery } from 'kysely';
import type { RateLimiterAbstract } from 'rate-limiter-flexible';
import type { Event, EventListener } from './events';
import type { Database } from './tables';

export type Dialect = 'sqlite' | 'postgres';

export interface Transaction {
  readonly db: Database;
  /** Heard by every server if, and only if, the transaction commits. */
  readonly events: Event[];
  /** Holds these rows until the end. Whoever changes a meetup or its members holds the meetup. */
  lock(table: 'meetups' | 'profiles', ids: readonly string[]): Promise<void>;
  /** Takes turns over something that may have no row yet. */
  lockName(name: string): Promise<void>;
  /** Gives the number of rows changed. Only a database in this process can answer at once. */
  readonly writeNow?: (query: CompiledQuery) => number;
}

/** All that differs between SQLite and PostgreSQL. Queries are written once, against `db`. */
export interface Storage {
  readonly dialect: Dialect;
  /** Not for use inside a transaction: on SQLite it would wait for that transaction to end. */
  readonly db: Database;
  /** Durable when it resolves. */
  transaction<T>(work: (tx: Transaction) => Promise<T>): Promise<T>;
  listen(listener: EventListener): Promise<void>;
  /** Counters that all servers share. */
  counters(name: string, seconds: number): Promise<RateLimiterAbstract>;
  /** Says that a meetup or an identity has been deleted, so that the next sweep is thorough. */
  noteErasure(): void;
  /** Wipes what is left of deleted rows, but for a rare stray copy. */
  scrub(): Promise<void>;
  /** Scrubs, and after an erasure wipes the stray copies too. */
  sweep(stopping: AbortSignal): Promise<void>;
  /** Whether an error means that the database is away, full or busy, and may come back. */
  isOutage(error: unknown): boolean;
  /** Turns a failure at start into a `SetupError`, where the operator can put it right. */
  explain(error: unknown): unknown;
  close(): Promise<void>;
}
