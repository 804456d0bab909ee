import type { Handler } from '../http/handler';
import { Refusal } from '../refusal';
import { findBySecret, signIn } from './secrets';

export const createToken: Handler<'createToken'> = async (context, { body, cookie }) => {
  const profile = await findBySecret(context.storage.db, body.secret);
  if (profile?.id !== body.profileId) throw new Refusal('unknown_identity');
  return signIn(context, profile, body.secret, cookie);
};
