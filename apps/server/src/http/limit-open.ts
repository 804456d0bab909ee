import type { Server } from 'node:http';
import type { Socket } from 'node:net';
import type { Duplex } from 'node:stream';
import type { Express, Request, RequestHandler } from 'express';
import { AddressCount, tooManyOpen } from '../limits/address-count';
import { refuseStream } from './refuse-stream';

/** A proxy's connections stand for all its callers, and sockets have limits of their own. */
export function limitConnections(http: Server, app: Express, perAddress: number): void {
  const open = new AddressCount<Duplex>(perAddress);
  const isTrusted: (address: string, hop: number) => boolean = app.get('trust proxy fn');
  function onClose(this: Duplex): void {
    open.delete(this);
  }

  http.on('connection', (stream: Socket) => {
    const address = stream.remoteAddress ?? '';
    if (isTrusted(address, 0)) return;
    if (open.hasRoomFor(address)) open.add(stream.on('close', onClose), address);
    else refuseStream(stream, tooManyOpen());
  });
  http.on('upgrade', (_request, stream) => open.delete(stream.off('close', onClose)));
}

/** A body is held in memory until all of it has come, and a proxy may pass it on as slowly. */
export function limitUploads(perAddress: number): RequestHandler {
  const unfinished = new AddressCount<Request>(perAddress);
  return (request, response, next) => {
    const { headers } = request;
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) return next();
    const address = request.ip ?? '';
    if (!unfinished.hasRoomFor(address)) {
      response.set('Connection', 'close');
      throw tooManyOpen();
    }
    unfinished.add(request, address);
    for (const side of [request, response]) side.on('close', () => unfinished.delete(request));
    next();
  };
}
