import { type ServerFrame, serverFrame } from '@meetup-eta/core';
import * as ws from 'ws';
import * as z from 'zod';

// ws exports its framing for servers that send one message to many, but its types leave it out.
const { Sender } = ws as unknown as { Sender: { frame(data: Buffer, options: object): Buffer[] } };
const TEXT = { fin: true, opcode: 1, mask: false, readOnly: false, rsv1: false };

/** Whether a frame holds times that the schema must turn into ISO strings. */
function needsEncoding(frame: ServerFrame): boolean {
  if (frame.type === 'changes') return frame.joined !== undefined;
  return frame.type === 'view' || frame.type === 'notices';
}

/** A frame as bytes for the network, made once however many sockets get it. */
export function toWire(frame: ServerFrame): Buffer {
  const json = JSON.stringify(needsEncoding(frame) ? z.encode(serverFrame, frame) : frame);
  return Buffer.concat(Sender.frame(Buffer.from(json), TEXT));
}
