import type { Handler } from '../http/handler';
import { openAsMember } from './change';
import { tell } from './draft';
import { depart } from './members';
import { save } from './save';

export const leaveMeetup: Handler<'leaveMeetup'> = (context, { caller, params, body }) =>
  context.storage.transaction(async (tx) => {
    const { change, member } = await openAsMember(context, tx, params.id, caller);
    if (body.reason && member.live) {
      const couldSeeThem = change.members.filter(({ live }) => live);
      const { displayName } = member;
      tell(change, couldSeeThem, { kind: 'cant_make_it', displayName }, caller);
    }
    await depart(change, caller);
    await save(change);
  });
