import type { Handler } from '../http/handler';

export const putStatus: Handler<'putStatus'> = ({ statuses }, { caller, params, body }) =>
  statuses.write(params.id, caller, body);
