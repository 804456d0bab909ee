import type { Handler } from '../http/handler';
import { changeAsHost } from './change';
import { tell } from './draft';
import { finish } from './lifecycle';

export const endMeetup: Handler<'endMeetup'> = async (context, call) => {
  await changeAsHost(context, call, async (change) => {
    const { record, members, now } = change;
    if (now < record.startsAt) {
      const stillComing = members.filter(({ live }) => live?.status !== 'arrived');
      tell(change, stillComing, { kind: 'cancelled' });
    }
    await finish(change, now);
  });
};
