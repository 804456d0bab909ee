import { once } from 'node:events';
import { createServer, request as httpRequest } from 'node:http';
import { connect } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';
import { onTestFinished } from 'vitest';

const DELAY = 60;

/**
 * A proxy on loopback. `choose({ channel, direction, path })` says what happens to each HTTP
 * message and to each piece of a socket's stream:
 *
 * - `pass`
 * - `delay`: it is held up, and on a socket so is all that follows it.
 * - `duplicate`: it arrives twice. An HTTP answer cannot, and passes.
 * - `drop`: it is lost, and the connection with it.
 * - `cut`: half of it arrives before the connection is lost.
 * - `silence`: nothing more passes either way, and neither end is told.
 */
export async function startBadNetwork(serverUrl) {
  const { port } = new URL(serverUrl);
  const streams = new Set();
  const network = { choose: () => 'pass' };

  /** Resolves to the server's answer, or to null if it never had the whole request. */
  function forward({ method, url: path, headers }, body, isCut) {
    return new Promise((resolve) => {
      const { 'transfer-encoding': _, ...kept } = headers;
      const options = { host: '127.0.0.1', port, method, path, agent: false };
      const request = httpRequest({
        ...options,
        headers: { ...kept, 'content-length': body.length },
      });
      request.on('error', () => resolve(null));
      request.on('response', async (answer) => {
        resolve({ answer, body: await buffer(answer).catch(() => Buffer.alloc(0)) });
      });
      if (isCut) request.write(firstHalf(body), () => request.destroy());
      else request.end(body);
    });
  }

  async function carryCall(request, response) {
    const body = await buffer(request);
    const up = network.choose({ channel: 'http', direction: 'up', path: request.url });
    if (up === 'silence') return;
    if (up === 'delay') await pause(DELAY);
    const copies = Array.from({ length: { drop: 0, duplicate: 2 }[up] ?? 1 });
    const results = await Promise.all(copies.map(() => forward(request, body, up === 'cut')));
    const result = results.at(-1);
    if (!result) return response.destroy();

    const down = network.choose({ channel: 'http', direction: 'down', path: request.url });
    if (down === 'silence') return;
    if (down === 'drop') return response.destroy();
    if (down === 'delay') await pause(DELAY);
    response.writeHead(result.answer.statusCode, result.answer.headers);
    if (down === 'cut') response.write(firstHalf(result.body), () => response.destroy());
    else response.end(result.body);
  }

  function carrySocket({ url, headers }, client) {
    const server = connect({ host: '127.0.0.1', port, noDelay: true });
    streams.add(server);
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    server.write(`GET ${url} HTTP/1.1\r\n${lines.join('')}\r\n`);
    let isSilent = false;

    async function carry(from, to, direction) {
      for await (const piece of from) {
        const fate = isSilent ? 'silence' : network.choose({ channel: 'socket', direction });
        if (fate === 'drop') return;
        if (fate === 'cut') return new Promise((resolve) => to.write(firstHalf(piece), resolve));
        if (fate === 'delay') await pause(DELAY);
        if (fate === 'silence') isSilent = true;
        else to.write(fate === 'duplicate' ? Buffer.concat([piece, piece]) : piece);
      }
    }
    for (const [from, to, direction] of [
      [client, server, 'up'],
      [server, client, 'down'],
    ]) {
      from.on('error', () => {});
      void carry(from, to, direction)
        .catch(() => {})
        .then(() => isSilent || to.end());
    }
  }

  const proxy = createServer((request, response) =>
    carryCall(request, response).catch(() => response.destroy()),
  );
  proxy.on('upgrade', carrySocket).on('connection', (stream) => streams.add(stream));
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    proxy.close();
    for (const stream of streams) stream.destroy();
  });
  return Object.assign(network, { url: `http://127.0.0.1:${proxy.address().port}` });
}

function firstHalf(bytes) {
  return bytes.subarray(0, bytes.length >> 1);
}
