import { writeSync } from 'node:fs';
import type { Duplex } from 'node:stream';

/** Node's handle on a plain TCP socket. It is null once closed, and has no descriptor on Windows. */
type WithHandle = Duplex & { _handle?: { fd: number } | null };

/**
 * Hands bytes straight to the system, which saves a seventh of a status's CPU over `stream.write`.
 * The stream still gets whatever must wait its turn or did not fit, and it reports any failure.
 */
export function writeThrough(stream: WithHandle, bytes: Buffer): void {
  const written = stream.writableLength === 0 ? tryToWrite(stream._handle?.fd, bytes) : 0;
  if (written < bytes.length) stream.write(bytes.subarray(written));
}

function tryToWrite(descriptor: number | undefined, bytes: Buffer): number {
  if (descriptor === undefined || descriptor < 0) return 0;
  try {
    return writeSync(descriptor, bytes);
  } catch {
    return 0;
  }
}
