import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';

/**
 * A push service on loopback. `judge` turns a request into `{ status, headers, body, push }`, by the
 * service's documented rules; `push` is what a device would get.
 */
export async function startStandIn(createServer, judge) {
  const scripted = [];
  const sockets = new Set();
  const standIn = {
    pushes: [],
    requests: 0,
    connections: 0,
    /** Answers the next well-formed push with this, or with `'silence'` or `'hang up'`. */
    answerNext: (answer) => scripted.push(answer),
    dropConnections() {
      for (const socket of sockets) socket.destroy();
    },
    close() {
      standIn.dropConnections();
      server.close();
    },
  };

  const server = createServer(async (request, response) => {
    const verdict = await judge(request, await buffer(request));
    standIn.requests += 1;
    const answer = (verdict.push && scripted.shift()) || verdict;
    if (answer === 'silence') return;
    if (answer === 'hang up') return standIn.dropConnections();
    if (answer.push) standIn.pushes.push(answer.push);
    response.writeHead(answer.status, answer.headers);
    response.end(answer.body && JSON.stringify(answer.body));
  });
  server.on('connection', (socket) => {
    standIn.connections += 1;
    sockets.add(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(standIn, { url: `http://127.0.0.1:${server.address().port}` });
}
