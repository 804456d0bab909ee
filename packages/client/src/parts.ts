import { Alerts } from './alerts/alerts';
import { Inbox } from './alerts/inbox';
import { LiveViews } from './alerts/live-views';
import { PushTargets } from './alerts/push-targets';
import { Reminders } from './alerts/reminders';
import type { ClientEvent } from './events';
import { Account } from './identity/account';
import { Erasures } from './identity/erasures';
import { Identity } from './identity/identity';
import { MeetupCache } from './meetups/cache';
import { Meetups } from './meetups/meetups';
import { Outbox } from './meetups/outbox';
import { Sync } from './meetups/sync';
import { Api } from './network/api';
import { Connection } from './network/connection';
import { Errands } from './network/errands';
import { Http } from './network/http';
import { Socket } from './network/socket';
import { Permissions } from './permissions';
import type { Ports } from './ports';
import { Changes } from './runtime/changes';
import { CorrectedClock } from './runtime/corrected-clock';
import { Emitter } from './runtime/emitter';
import { SavedPlaces } from './saved-places';
import { Server } from './server';
import { Fields } from './sharing/fields';
import { LeaveByTimes } from './sharing/leave-by';
import { Locator } from './sharing/locator';
import { Sharing } from './sharing/sharing';
import { Trips } from './sharing/trips';
import { Preferences } from './storage/preferences';
import { erasuresRecord, identityRecord } from './storage/records';
import { SecretRecord } from './storage/secret-record';
import { DeviceStore, type Tables } from './storage/storage';

/** Every part of a client, in the order they are made. Each takes a `Pick` of those above it. */
export interface Parts {
  serverUrl: string;
  ports: Ports;
  changes: Changes;
  events: Emitter<ClientEvent>;
  store: DeviceStore;
  tables: Tables;
  preferences: Preferences;
  clock: CorrectedClock;
  connection: Connection;
  errands: Errands;
  identity: Identity;
  erasures: Erasures;
  api: Api;
  socket: Socket;
  server: Server;
  permissions: Permissions;
  savedPlaces: SavedPlaces;
  cache: MeetupCache;
  trips: Trips;
  alerts: Alerts;
  inbox: Inbox;
  sync: Sync;
  outbox: Outbox;
  meetups: Meetups;
  account: Account;
  locator: Locator;
  fields: Fields;
  leaveBy: LeaveByTimes;
  sharing: Sharing;
  reminders: Reminders;
  liveViews: LiveViews;
  pushTargets: PushTargets;
}

export async function assemble(serverUrl: string, ports: Ports): Promise<Parts> {
  const changes = new Changes();
  const [store, identitySecret, erasuresSecret] = await Promise.all([
    DeviceStore.open(ports, changes.notify),
    SecretRecord.open(ports.secrets, 'identity', identityRecord),
    SecretRecord.open(ports.secrets, 'erasures', erasuresRecord),
  ]);
  const { tables } = store;
  const preferences = new Preferences(tables.preferences);
  const clock = new CorrectedClock(ports.clock, preferences);
  const connection = new Connection(clock);
  const errands = new Errands(clock);
  const http = new Http(serverUrl, ports, clock, connection);
  const identity = new Identity(identitySecret, http, changes);

  const parts = {
    serverUrl,
    ports,
    changes,
    events: new Emitter<ClientEvent>(),
    store,
    tables,
    preferences,
    clock,
    connection,
    errands,
    identity,
    erasures: new Erasures(erasuresSecret, http, errands),
    api: new Api(http, identity),
    socket: new Socket(serverUrl, ports, clock, connection, identity),
  } as Parts;
  parts.server = new Server(parts);
  parts.permissions = new Permissions(parts);
  parts.savedPlaces = new SavedPlaces(parts);
  parts.cache = new MeetupCache(parts);
  parts.trips = new Trips(parts);
  parts.alerts = new Alerts(parts);
  parts.inbox = new Inbox(parts);
  parts.sync = new Sync(parts);
  parts.outbox = new Outbox(parts);
  parts.meetups = new Meetups(parts);
  parts.account = new Account(parts);
  parts.locator = new Locator(parts);
  parts.fields = new Fields(parts);
  parts.leaveBy = new LeaveByTimes(parts);
  parts.sharing = new Sharing(parts);
  parts.reminders = new Reminders(parts);
  parts.liveViews = new LiveViews(parts);
  parts.pushTargets = new PushTargets(parts);
  return parts;
}
