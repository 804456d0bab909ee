import { type LiveStatus, type MeetupId, schema, type View } from '@meetup-eta/core';
import { createStore, type Store } from 'tinybase';
import type { Persister } from 'tinybase/persisters';
import type { Ports } from '../ports';
import * as records from './records';
import { Table } from './table';

function openTables(store: Store) {
  return {
    meetups: new Table<View, MeetupId>(store, 'meetups', schema.view),
    trips: new Table<records.TripRecord, MeetupId>(store, 'trips', records.tripRecord),
    outbox: new Table<LiveStatus, MeetupId>(store, 'outbox', schema.liveStatus),
    sent: new Table<records.SentRecord, MeetupId>(store, 'sent', records.sentRecord),
    destinations: new Table(store, 'destinations', records.savedDestination),
    alerts: new Table(store, 'alerts', records.alertRecord),
    server: new Table(store, 'server', records.serverRecord),
    preferences: new Table(store, 'preferences', records.preferencesRecord),
  };
}

export type Tables = ReturnType<typeof openTables>;

/** Everything that the device keeps, but for the identity and downloaded files. */
export class DeviceStore {
  private constructor(
    readonly tables: Tables,
    private readonly persister: Persister,
  ) {}

  static async open(ports: Pick<Ports, 'persist'>, onChange: () => void): Promise<DeviceStore> {
    const store = createStore();
    const persister = ports.persist(store);
    await persister.load();
    const isFromLaterRelease = Number(store.getValue('format')) > records.STORE_FORMAT;
    store.setValue('format', records.STORE_FORMAT);
    const tables = openTables(store);
    // What a later release wrote is left as it is, and this one works from memory.
    if (!isFromLaterRelease) await persister.startAutoSave();
    store.addTablesListener(onChange);
    return new DeviceStore(tables, persister);
  }

  clear(): void {
    for (const table of Object.values(this.tables)) table.clear();
  }

  /** Resolves once all that has changed so far is written. */
  async flush(): Promise<void> {
    await this.persister.schedule(async () => {});
  }

  async close(): Promise<void> {
    await this.flush();
    await this.persister.destroy();
  }
}
