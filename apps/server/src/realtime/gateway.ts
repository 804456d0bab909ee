import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { HEARTBEAT, SECOND, SOCKET_PATH } from '@meetup-eta/core';
import { type Server, WebSocketServer } from 'ws';
import type { Context } from '../context';
import type { Event } from '../db/events';
import { refuseStream } from '../http/refuse-stream';
import { tooManyOpen } from '../limits/address-count';
import { Refusal } from '../refusal';
import { Connection } from './connection';
import { Conversation } from './conversation';
import { Hub } from './hub';
import { Lobby } from './lobby';

export const MAX_FRAME_BYTES = 4096;
/** A little over the client's beat, so that a client that keeps it is never pinged. */
const SWEEP_EVERY = HEARTBEAT + 5 * SECOND;
const GOING_AWAY = 1001;

/** Accepts sockets, notices dead ones, and closes them all when the server stops. */
export class Gateway {
  readonly #connections = new Set<Connection>();
  readonly #hub: Hub;
  readonly #lobby: Lobby;
  readonly #sockets: Server<typeof Connection>;
  readonly #listen: (connection: Connection) => void;
  // In real time: whether a socket is alive has nothing to do with the server's clock.
  readonly #sweeper = setInterval(() => this.#sweep(), SWEEP_EVERY);

  constructor(private readonly context: Context) {
    const hub = new Hub(context);
    const lobby = new Lobby(context.settings.LIMIT_PENDING_SOCKETS_PER_ADDRESS);
    const conversation = new Conversation(context, hub, (connection) => lobby.leave(connection));
    const connections = this.#connections;
    this.#hub = hub;
    this.#lobby = lobby;
    const options = { noServer: true, clientTracking: false, closeTimeout: SECOND };
    this.#sockets = new WebSocketServer({
      ...options,
      maxPayload: MAX_FRAME_BYTES,
      WebSocket: Connection,
    });

    // Every socket shares these listeners, and is `this` in them.
    function onMessage(this: unknown, data: Buffer): void {
      onSignOfLife.call(this);
      (this as Connection).releaseMessage();
      conversation.hear(this as Connection, data);
    }
    function onClose(this: unknown): void {
      connections.delete(this as Connection);
      lobby.leave(this as Connection);
      hub.forget(this as Connection);
    }
    this.#listen = (connection) => {
      connection.on('message', onMessage).on('close', onClose).on('error', ignore);
      connection.on('ping', onSignOfLife).on('pong', onSignOfLife);
    };
  }

  upgrade(request: IncomingMessage, stream: Duplex, head: Buffer, address: string): void {
    const refusal = this.#refusalOf(request, address);
    if (refusal) {
      refuseStream(stream, refusal);
      return;
    }
    this.#sockets.handleUpgrade(request, stream, head, (connection) => {
      connection.attach(stream);
      this.#connections.add(connection);
      this.#lobby.enter(connection, address);
      this.#listen(connection);
    });
  }

  deliver(events: Event[]): void {
    this.#hub.deliver(events);
  }

  /** Answers the statuses that have come in, and then says goodbye. */
  async close(): Promise<void> {
    clearInterval(this.#sweeper);
    await this.context.statuses.drain();
    for (const connection of this.#connections) connection.close(GOING_AWAY);
  }

  #refusalOf({ url }: IncomingMessage, address: string): Refusal | undefined {
    if (url?.split('?')[0] !== SOCKET_PATH) {
      return new Refusal('not_found', `The socket is at ${SOCKET_PATH}.`);
    }
    if (this.context.stopping.aborted) return new Refusal('unavailable', 'The server is stopping.');
    return this.#lobby.hasRoomFor(address) ? undefined : tooManyOpen();
  }

  /** A phone in a pocket may have no timers to ping with, but its system still answers ours. */
  #sweep(): void {
    for (const connection of this.#connections) {
      const silentSweeps = connection.silentSweeps++;
      if (silentSweeps === 1) connection.ping();
      else if (silentSweeps > 1) connection.terminate();
    }
  }
}

function onSignOfLife(this: unknown): void {
  const connection = this as Connection;
  connection.silentSweeps = 0;
  connection.dropIfStalled();
}

/** ws closes a socket that has failed, and `close` does the rest. */
function ignore(): void {}
