import { IncomingMessage } from 'node:http';

/**
 * Node hands every request that offers an upgrade to the socket's listener, and Java's client
 * offers HTTP/2 with each call. Node reads `upgrade` to decide, so here it holds for WebSocket only.
 */
export class IncomingRequest extends IncomingMessage {
  declare private offersUpgrade: boolean;

  set upgrade(isOffered: boolean) {
    this.offersUpgrade = isOffered;
  }

  get upgrade(): boolean {
    return this.offersUpgrade && this.headers.upgrade?.toLowerCase() === 'websocket';
  }
}
