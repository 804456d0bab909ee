import type { Handler } from '../http/handler';
import { changeAsHost } from './change';
import { issueCode, retireCode } from './codes';

export const replaceCode: Handler<'replaceCode'> = async (context, call) => {
  await context.limits.plan(call.caller);
  return changeAsHost(context, call, async ({ tx, record, now }) => {
    await retireCode(tx.db, record.code, now, 'replaced');
    record.code = await issueCode(tx.db, record.id);
  });
};
