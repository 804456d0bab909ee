import { ERROR_STATUS } from '@meetup-eta/core';
import type { ErrorRequestHandler } from 'express';
import type { Context } from '../context';
import { refusalFor } from '../failure';
import { Refusal } from '../refusal';
import { MAX_BODY_BYTES } from './api';

/** The one place where anything thrown becomes an answer. */
export function answerErrors(context: Context): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const refusal = refusalFor(context, fromExpress(error) ?? error);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    response.removeHeader('Content-Encoding');
    if (refusal.retryAfterSeconds) response.set('Retry-After', `${refusal.retryAfterSeconds}`);
    response.status(ERROR_STATUS[refusal.code]).type('json').json({ error: refusal.detail });
  };
}

/** Express marks with a 4xx status the requests that it could not read. */
function fromExpress({ status, type }: { status?: number; type?: string }): Refusal | undefined {
  if (!status || status >= 500) return undefined;
  if (status === 413) {
    return new Refusal('too_large', `A body may be ${MAX_BODY_BYTES / 1024} kB at most.`);
  }
  const problem = type ? 'The body is not valid JSON in UTF-8.' : 'The request cannot be read.';
  return new Refusal('invalid_request', problem);
}
