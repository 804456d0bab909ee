import { type LiveStatus, type MeetupId, schema, type View } from '@meetup-eta/core';
import { createStore, type Store } from 'tinybase';
import type { Persister } from 'tinybase/persisters';
import type { Ports } from '../ports';
import { report } from '../runtime/report';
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
  #saving: Promise<unknown> = Promise.resolve();
  #isSaveQueued = false;

  private constructor(
    readonly tables: Tables,
    /** Null once closed, and for what a later release wrote: that is left as it is. */
    private persister: Persister | null,
  ) {}

  static async open(ports: Pick<Ports, 'persist'>, onChange: () => void): Promise<DeviceStore> {
    const store = createStore();
    const persister = ports.persist(store);
    await persister.load();
    const isFromLaterRelease = Number(store.getValue('format')) > records.STORE_FORMAT;
    store.setValue('format', records.STORE_FORMAT);
    const opened = new DeviceStore(openTables(store), isFromLaterRelease ? null : persister);
    store.addTablesListener(() => {
      opened.#queueSave();
      onChange();
    });
    return opened;
  }

  clear(): void {
    for (const table of Object.values(this.tables)) table.clear();
  }

  /** Resolves once all that has changed so far is written. */
  async flush(): Promise<void> {
    await this.#saving;
  }

  async close(): Promise<void> {
    const { persister } = this;
    this.persister = null;
    await this.flush();
    await persister?.destroy();
  }

  /** One save at a time. tinybase's auto-save can strand one that starts just as another ends. */
  #queueSave(): void {
    const { persister } = this;
    if (!persister || this.#isSaveQueued) return;
    this.#isSaveQueued = true;
    this.#saving = this.#saving.then(() => {
      this.#isSaveQueued = false;
      return persister.save().catch(report);
    });
  }
}
