import type { Handler } from '../http/handler';
import { findBySecret, signIn } from './secrets';

export const recoverIdentity: Handler<'recoverIdentity'> = async (context, { cookie }) => {
  const secret = cookie.read();
  const profile = secret && (await findBySecret(context.storage.db, secret));
  return { identity: profile ? await signIn(context, profile, secret, cookie) : null };
};
