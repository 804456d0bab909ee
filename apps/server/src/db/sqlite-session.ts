import type Sqlite from 'better-sqlite3';
import { type CompiledQuery, type Driver, Kysely, SqliteDialect } from 'kysely';
import type { Event } from './events';
import type { Transaction } from './storage';
import type { Database, Tables } from './tables';

const MAX_STATEMENTS = 500;

/** Lets us wait for the connection in the same line as Kysely's queries. */
class SharedDriverDialect extends SqliteDialect {
  readonly driver = super.createDriver();

  override createDriver(): Driver {
    return this.driver;
  }
}

/**
 * Queries and transactions that take turns on one connection. Kysely would prepare each statement
 * on every use, and build a new instance of itself for every transaction.
 */
export class SqliteSession {
  readonly db: Database;
  /** For whoever has the turn already. */
  readonly #inside: Database;
  readonly #turns: Driver;
  readonly #statements = new Map<string, Sqlite.Statement>();

  constructor(private readonly connection: Sqlite.Database) {
    const database = {
      prepare: (text: string) => this.#prepare(text),
      close: () => connection.close(),
      get inTransaction() {
        return connection.inTransaction;
      },
    };
    const dialect = new SharedDriverDialect({ database });
    this.#turns = dialect.driver;
    this.db = new Kysely<Tables>({ dialect });
    this.#inside = new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });
  }

  async transaction<T>(events: Event[], work: (tx: Transaction) => Promise<T>): Promise<T> {
    const turn = await this.#turns.acquireConnection();
    try {
      // Takes the write lock at once, so that nothing changes between a read and its write.
      this.#prepare('begin immediate').run();
      const result = await work({
        db: this.#inside,
        events,
        lock: alreadyLocked,
        lockName: alreadyLocked,
        writeNow: this.#writeNow,
      });
      this.#prepare('commit').run();
      return result;
    } catch (error) {
      if (this.connection.inTransaction) this.#prepare('rollback').run();
      throw error;
    } finally {
      void this.#turns.releaseConnection(turn);
    }
  }

  readonly #writeNow = ({ sql, parameters }: CompiledQuery): number =>
    this.#prepare(sql).run(...parameters).changes;

  #prepare(text: string): Sqlite.Statement {
    let statement = this.#statements.get(text);
    if (!statement) {
      if (this.#statements.size >= MAX_STATEMENTS) this.#statements.clear();
      statement = this.connection.prepare(text);
      this.#statements.set(text, statement);
    }
    return statement;
  }
}

/** A transaction holds the only write lock there is. */
async function alreadyLocked(): Promise<void> {}
