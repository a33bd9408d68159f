import type { FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { Refusal, refusalStatus } from '../../domain/refusals';
import { isDatabaseFault } from '../db/faults';
import type { Log } from '../log';
import { invalidField } from './input';

/** Fastify and its plugins mark the faults of a request with a status. */
function statusOf(error: unknown): number {
  return error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
}

/** What the client is told about any error. Those that are not the client's fault are logged. */
export function toRefusal(error: unknown, log: Log): Refusal {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const [issue] = error.validation;
    return invalidField(issue?.instancePath ?? '', issue?.message);
  }

  const status = statusOf(error);
  if (status === 413 || status === 414) return new Refusal('too_large');
  if (status === 403 || status === 404) return new Refusal('not_found');
  if (status >= 400 && status < 500) return new Refusal('invalid_request');

  if (isDatabaseFault(error)) {
    log.warn({ err: error }, 'the database is unavailable');
    return new Refusal('unavailable');
  }
  log.error({ err: error }, 'unexpected error');
  return new Refusal('server_error');
}

export function sendRefusal(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { body } = toRefusal(error, request.log);
  if (body.retryAfterSeconds) reply.header('retry-after', body.retryAfterSeconds);
  reply
    .status(refusalStatus[body.code])
    .header('cache-control', 'no-store')
    .type('application/json')
    .send(body);
}
