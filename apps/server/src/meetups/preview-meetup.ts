import { planOf } from '@meetup-eta/core';
import type { Handler } from '../http/handler';
import { followCode } from './follow-code';

export const previewMeetup: Handler<'previewMeetup'> = async (context, { body, address }) => {
  const record = await followCode(context, body.code, address);
  return { meetup: planOf(record, context.clock.now()) };
};
