import type { Compilable, CompiledQuery, QueryResult } from 'kysely';
import type { Database } from './tables';

type Build<Args extends unknown[], Row> = (db: Database, ...args: Args) => Compilable<Row>;

/** Stands in for an argument while a query is built. */
class Slot {
  constructor(readonly position: number) {}
}

/**
 * A query for a busy path, built once, since building one costs ten times as much as running it.
 * `build` gets stand-ins for its arguments: it may pass them to the query, but never look at them.
 */
export function compiled<Args extends unknown[], Row>(
  build: Build<Args, Row>,
): (db: Database, ...args: Args) => CompiledQuery<Row> {
  const byDialect = new WeakMap<object, CompiledQuery<Row>>();
  return (db, ...args) => {
    const { adapter } = db.getExecutor();
    let query = byDialect.get(adapter);
    if (!query) {
      query = build(db, ...(args.map((_, position) => new Slot(position)) as Args)).compile();
      byDialect.set(adapter, query);
    }
    const parameters = query.parameters.map((each) =>
      each instanceof Slot ? args[each.position] : each,
    );
    return { sql: query.sql, query: query.query, queryId: query.queryId, parameters };
  };
}

/** A `compiled` query that runs when it is called. */
export function prepared<Args extends unknown[], Row>(
  build: Build<Args, Row>,
): (db: Database, ...args: Args) => Promise<QueryResult<Row>> {
  const queryFor = compiled(build);
  return (db, ...args) => db.executeQuery(queryFor(db, ...args));
}
