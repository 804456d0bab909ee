import { STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import { ERROR_STATUS } from '@meetup-eta/core';
import type { Refusal } from '../refusal';

/** Answers a caller whom Express never sees. It closes at once, so that no request is read after. */
export function refuseStream(stream: Duplex, { code, detail, retryAfterSeconds }: Refusal): void {
  const status = ERROR_STATUS[code];
  const body = JSON.stringify({ error: detail });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
    ...(retryAfterSeconds ? [`Retry-After: ${retryAfterSeconds}`] : []),
  ];
  stream.on('error', () => {}).write(`${head.join('\r\n')}\r\n\r\n${body}`);
  stream.destroy();
}
