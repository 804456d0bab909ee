import { DAY } from '@meetup-eta/core';
import { parse } from 'cookie';
import type { CookieOptions, Request, Response } from 'express';
import type { Settings } from '../settings';
import { publicOrigin } from './public-origin';

const NAME = 'meetup_eta_identity';

/** A copy of the secret that outlasts Safari's clearing of script storage. No script can read it. */
export interface IdentityCookie {
  read(): string | undefined;
  write(secret: string): void;
  clear(): void;
}

export function identityCookie(
  settings: Settings,
  request: Request,
  response: Response,
): IdentityCookie {
  const options = (): CookieOptions => ({
    httpOnly: true,
    sameSite: 'strict',
    secure: publicOrigin(settings, request).startsWith('https:'),
    path: '/identities/recover',
  });
  return {
    read: () => parse(request.headers.cookie ?? '')[NAME],
    write: (secret) => response.cookie(NAME, secret, { ...options(), maxAge: 365 * DAY }),
    clear: () => response.clearCookie(NAME, options()),
  };
}
