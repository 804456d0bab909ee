import type { Handler } from '../http/handler';
import { changeAsHost } from './change';
import { makeHost, requireParticipant } from './members';

export const handOverHost: Handler<'handOverHost'> = (context, call) =>
  changeAsHost(context, call, (change) =>
    makeHost(change, requireParticipant(change, call.body.profileId)),
  );
