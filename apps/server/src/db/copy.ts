import { type Kysely, sql } from 'kysely';
import type { Database, Tables } from './tables';

const ROWS_AT_ONCE = 200;

/** Every table with its primary key, parents before children. A new table does not compile without. */
const PRIMARY_KEYS: { [Table in keyof Tables]: (keyof Tables[Table] & string)[] } = {
  keys: ['id'],
  profiles: ['id'],
  secrets: ['hash'],
  handoffs: ['hash'],
  meetups: ['id'],
  codes: ['code'],
  memberships: ['meetupId', 'profileId'],
  removals: ['meetupId', 'profileId'],
  live_status: ['meetupId', 'profileId'],
  fields: ['meetupId'],
  inbox: ['id'],
  push_targets: ['id'],
  deliveries: ['id'],
};

type Row = Record<string, unknown>;
type AnyDatabase = Kysely<Record<string, Row>>;

/** Copies every row between two databases of today's format, of either kind, a page at a time. */
export async function copyRows(from: Database, to: Database): Promise<void> {
  const [source, target] = [from, to] as unknown as [AnyDatabase, AnyDatabase];
  for (const [table, key] of Object.entries(PRIMARY_KEYS)) {
    const columns = sql.join(key.map((column) => sql.ref(column)));
    const firstPage = source.selectFrom(table).selectAll().orderBy(columns).limit(ROWS_AT_ONCE);
    let rows = await firstPage.execute();
    while (rows.length > 0) {
      await target.insertInto(table).values(rows).execute();
      const last = sql.join(key.map((column) => rows.at(-1)?.[column]));
      rows = await firstPage.where(sql<boolean>`(${columns}) > (${last})`).execute();
    }
  }
}
