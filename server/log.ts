import {
  LogController,
  type FastifyBaseLogger,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';

export type Log = FastifyBaseLogger;

export interface LogStream {
  write(line: string): void;
}

const EMAIL_ADDRESS = /[^\s<>()"'/=]+@[^\s<>()"']+/g;

/** Errors of pg, SMTP and HTTP clients carry rows, recipients and headers. None of it is logged. */
function describeError(error: Error & { code?: string }) {
  const frames = String(error.stack)
    .split('\n')
    .filter(line => /^\s+at /.test(line));
  return {
    type: error.name,
    code: error.code,
    message: String(error.message).replace(EMAIL_ADDRESS, '[address]'),
    stack: frames.join('\n'),
  };
}

/** Addresses hold join codes and result links, so only the route's pattern is logged. */
function describeRequest(request: FastifyRequest) {
  return { method: request.method, route: request.routeOptions.url };
}

export function loggerOptions(level: string, stream?: LogStream) {
  return { level, stream, serializers: { err: describeError, req: describeRequest } };
}

/** One line for each request, written when it has been answered. */
export class RequestLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(error: Error | null, request: FastifyRequest, reply: FastifyReply) {
    const line = { req: request, status: reply.statusCode, ms: Math.round(reply.elapsedTime) };
    if (error) reply.log.warn({ ...line, err: error }, 'reply failed');
    else if (request.url.startsWith('/health')) reply.log.debug(line, 'request');
    else reply.log.info(line, 'request');
  }
}
