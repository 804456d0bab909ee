import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * A TCP proxy on loopback. `choose(chunk, direction)` says what happens to each chunk:
 *
 * - `pass`
 * - `delay`: it is held up, and so is all that follows it.
 * - `drop`: it is lost, and the connection with it.
 * - `cut`: half of it arrives before the connection is lost.
 * - `silence`: nothing more passes either way, and neither end is told.
 * - `duplicate`: a whole request or client frame reaches the server twice.
 */
export async function startBadNetwork(serverUrl, choose = () => 'pass') {
  const links = new Set();
  const network = {
    choose,
    /** How often each fault has happened. */
    faults: {},
    /** Bytes on the wire, both ways. */
    bytes: 0,
    dropAll() {
      for (const drop of links) drop();
    },
    close() {
      network.dropAll();
      proxy.close();
    },
  };
  const dial = () => connect(Number(new URL(serverUrl).port), '127.0.0.1').setNoDelay();

  const proxy = createServer({ noDelay: true }, (client) => {
    const server = dial();
    let isSilent = false;
    function drop() {
      links.delete(drop);
      client.destroy();
      server.destroy();
    }
    links.add(drop);

    function carry(from, to, direction) {
      from.on('error', () => {});
      from.on('close', () => isSilent || to.end());
      from.on('data', (chunk) => {
        if (isSilent) return;
        network.bytes += chunk.length;
        const fate = network.choose(chunk, direction);
        if (fate === 'duplicate' && !(direction === 'up' && repeat(chunk, to)))
          return to.write(chunk);
        network.faults[fate] = (network.faults[fate] ?? 0) + 1;
        if (fate === 'silence') isSilent = true;
        else if (fate === 'drop') drop();
        else if (fate === 'cut')
          from.pause() && to.write(chunk.subarray(0, chunk.length >> 1), drop);
        else if (fate !== 'delay') to.write(chunk);
        else {
          from.pause();
          setTimeout(() => {
            to.write(chunk);
            from.resume();
          }, 30);
        }
      });
    }
    carry(client, server, 'up');
    carry(server, client, 'down');
  });

  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(network, { url: `http://127.0.0.1:${proxy.address().port}` });
}
