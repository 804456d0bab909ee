import type { Request } from 'express';
import type { Settings } from '../settings';

const PLAIN_ORIGIN = /^https?:\/\/[\w.:[\]-]+$/;

/** Where people reach this server. A caller writes the Host header, so only a plain one is used. */
export function publicOrigin({ PUBLIC_URL }: Settings, request: Request): string {
  if (PUBLIC_URL) return PUBLIC_URL;
  const origin = `${request.protocol}://${request.host}`;
  return PLAIN_ORIGIN.test(origin) ? origin : '';
}
