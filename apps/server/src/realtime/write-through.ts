import { writeSync } from 'node:fs';
import type { Duplex } from 'node:stream';

/** The system's number for a plain TCP socket, or -1, as on Windows. */
export function descriptorOf(stream: Duplex & { _handle?: { fd: number } | null }): number {
  return stream._handle?.fd ?? -1;
}

/**
 * Hands bytes straight to the system, which saves a tenth of a status's CPU over `stream.write`.
 * The stream still gets whatever must wait its turn or did not fit, and it reports any failure.
 */
export function writeThrough(stream: Duplex, descriptor: number, bytes: Buffer): void {
  // A destroyed stream's descriptor may be someone else's by now.
  if (stream.destroyed) return;
  const mayGoAhead = descriptor >= 0 && stream.writableLength === 0;
  const written = mayGoAhead ? tryToWrite(descriptor, bytes) : 0;
  if (written < bytes.length) stream.write(bytes.subarray(written));
}

function tryToWrite(descriptor: number, bytes: Buffer): number {
  try {
    return writeSync(descriptor, bytes);
  } catch {
    return 0;
  }
}
