import type { MeetupRow } from '../db/tables';
import type { StoredRecord } from './stored-meetup';

export function recordOf(row: MeetupRow): StoredRecord {
  return { ...row, locked: row.locked === 1, repeatsWeekly: row.repeatsWeekly === 1 };
}

export function rowOf(record: StoredRecord): MeetupRow {
  return { ...record, locked: record.locked ? 1 : 0, repeatsWeekly: record.repeatsWeekly ? 1 : 0 };
}
