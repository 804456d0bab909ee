import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { descriptorOf, writeThrough } from '../src/realtime/write-through';

async function openPair() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const reader = connect(server.address().port, '127.0.0.1');
  const [writer] = await once(server, 'connection');
  onTestFinished(() => {
    for (const socket of [reader, writer]) socket.destroy();
    server.close();
  });
  return { reader, writer };
}

test('bytes arrive whole and in order when the reader falls behind and catches up', async () => {
  const { reader, writer } = await openPair();
  const sent = [];
  const write = () => {
    sent.push(Buffer.alloc(100_003, sent.length));
    writeThrough(writer, descriptorOf(writer), sent.at(-1));
  };
  while (writer.writableLength < 1_000_000) write();
  const received = buffer(reader);
  for (let more = 0; more < 50; more++) {
    await new Promise(setImmediate);
    write();
  }
  writer.end();
  expect((await received).equals(Buffer.concat(sent))).toBe(true);
});

test('bytes for a closed socket never reach the one that has its descriptor now', async () => {
  const [closed, next] = [await openPair(), await openPair()];
  closed.writer.destroy();
  writeThrough(closed.writer, descriptorOf(next.writer), Buffer.from('private'));
  next.writer.end();
  expect(await buffer(next.reader)).toHaveLength(0);
});
