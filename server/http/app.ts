import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { fastify, type FastifyInstance } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Redis } from 'ioredis';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import { rateLimited } from '../cluster/limiter';
import { loggerOptions, RequestLog, type Log, type LogStream } from '../log';
import type { Settings } from '../settings';
import { refuseUnstorable } from './input';
import { sendRefusal } from './refusals';
import { securityHeaders } from './securityHeaders';
import { limitPipelining, limitUnsentBodies } from './slowClients';

/** Fastify, with route types that follow from Zod schemas. */
export type App = FastifyInstance<Server, IncomingMessage, ServerResponse, Log, ZodTypeProvider>;

const BODY_LIMIT_BYTES = 128 * 1024;
/** Several full parties behind one address, all with their sockets down, stay under this. */
const REQUESTS_PER_NETWORK_PER_MINUTE = 12_000;

/** An HTTP server with no routes yet, and the rules that hold for all of them. */
export function createApp(settings: Settings, redis?: Redis, logStream?: LogStream): App {
  const app = fastify({
    logger: loggerOptions(settings.logLevel, logStream),
    logController: new RequestLog(),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 30 * SECOND_MS,
    // Frees the reply of a client that has stopped reading. Longer than Fastify's keep-alive.
    connectionTimeout: 90 * SECOND_MS,
    frameworkErrors: sendRefusal,
    // Requests that arrive during shutdown are still served; Fastify's own 503 has no code.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendRefusal);
  app.addHook('preValidation', ({ params, query, body }, _reply, done) => {
    refuseUnstorable([params, query, body]);
    done();
  });
  limitPipelining(app);
  limitUnsentBodies(app);

  app.register(helmet, securityHeaders(settings.publicUrl));
  app.register(rateLimit, {
    max: REQUESTS_PER_NETWORK_PER_MINUTE,
    timeWindow: MINUTE_MS,
    redis,
    skipOnError: true,
    errorResponseBuilder: (_request, { ttl }) => rateLimited(ttl),
  });
  return app;
}
