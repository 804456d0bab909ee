import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { connect } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { Receiver } from 'ws';

/**
 * A proxy that sees all that a browser sends, a service worker's requests and streamed bodies
 * included, which Playwright's own events leave out. It leads to `serverUrl` alone, under that
 * address or as `alias`, and never calls another host.
 */
export async function startWiretap(serverUrl, { alias } = {}) {
  const server = new URL(serverUrl);
  const to = { host: server.hostname, port: server.port };
  const sockets = new Set();
  const wiretap = { sent: [], isCut: false };

  const admits = (host) => !wiretap.isCut && [server.host, alias, `${alias}:80`].includes(host);

  const proxy = createServer(async (request, response) => {
    const { method, headers } = request;
    const { host, pathname, search } = new URL(request.url);
    const body = await buffer(request).catch(() => Buffer.alloc(0));
    wiretap.sent.push(Buffer.from(`${method} ${request.url} ${JSON.stringify(headers)}`), body);
    if (!admits(host)) return response.destroy();
    forward({ ...to, method, headers, path: pathname + search }, (answer) =>
      answer.pipe(response.writeHead(answer.statusCode, answer.headers)),
    )
      .on('error', () => response.destroy())
      .end(body);
  });

  // A browser opens a WebSocket through a tunnel: first its handshake, then masked frames.
  proxy.on('connect', (request, socket) => {
    if (!admits(request.url)) return socket.destroy();
    const frames = new Receiver({ isServer: true });
    for (const kind of ['message', 'ping', 'pong']) {
      frames.on(kind, (payload) => wiretap.sent.push(payload));
    }
    socket.write('HTTP/1.1 200 OK\r\n\r\n');
    socket.once('data', (handshake) => {
      wiretap.sent.push(handshake);
      // Unmasking is done in place, so it gets a copy.
      socket.on('data', (bytes) => frames.write(Buffer.from(bytes)));
    });
    const upstream = connect(to).on('error', () => socket.destroy());
    socket.on('close', () => upstream.destroy());
    socket.pipe(upstream).pipe(socket);
  });

  proxy.on('connection', (socket) => sockets.add(socket.on('error', () => {})));
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const hangUp = () => {
    for (const socket of sockets) socket.destroy();
  };
  onTestFinished(() => {
    proxy.close();
    hangUp();
  });

  return Object.assign(wiretap, {
    /** For `openBrowser`. Chromium would otherwise go straight to loopback. */
    proxy: { server: `http://127.0.0.1:${proxy.address().port}`, bypass: '<-loopback>' },
    bytes: () => Buffer.concat(wiretap.sent.flatMap((part) => [part, Buffer.from('\n')])),
    /** No signal from now on, for the service worker too. */
    cut() {
      wiretap.isCut = true;
      hangUp();
    },
  });
}
