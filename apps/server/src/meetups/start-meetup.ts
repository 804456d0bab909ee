import type { Handler } from '../http/handler';
import { changeAsHost } from './change';
import { goLive } from './lifecycle';

export const startMeetup: Handler<'startMeetup'> = (context, call) =>
  changeAsHost(context, call, (change) => {
    if (change.record.liveAt === null) goLive(change, change.now);
  });
