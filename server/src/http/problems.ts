import { STATUS_CODES } from 'node:http';
import { limits, type Problem } from '@genba/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { invalidField, Refusal } from '../refusal';

function refusalFor(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  switch (error.code) {
    case 'FST_ERR_CTP_BODY_TOO_LARGE':
      return new Refusal('too_large', `A JSON body may be at most ${limits.jsonBytes >> 20} MB`);
    case 'FST_ERR_CTP_INVALID_MEDIA_TYPE':
      return new Refusal('unsupported_type', 'Send JSON, or multipart/form-data for a file');
    case 'FST_ERR_CTP_EMPTY_JSON_BODY':
    case 'FST_ERR_CTP_INVALID_JSON_BODY':
      return invalidField('body', 'is not valid JSON');
  }
  if (error.statusCode === 413) return new Refusal('too_large', error.message);
  if (error.statusCode === 404) return new Refusal('not_found', 'No such route');
  if (error.statusCode && error.statusCode < 500) return new Refusal('bad_request', error.message);
  return new Refusal('internal', 'The server could not finish this. Try again.');
}

/** Answers any error as RFC 9457 problem JSON, without leaking the text of an unexpected one. */
export function sendProblem(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, status, message, errors } = refusalFor(error);
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  const problem: Problem = {
    type: 'about:blank',
    title: STATUS_CODES[status] ?? 'Error',
    status,
    code,
    detail: message,
    errors,
  };
  void reply.code(status).type('application/problem+json').send(JSON.stringify(problem));
}
