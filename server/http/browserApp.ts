import { join, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../../domain/refusals';
import type { App } from './app';

/** What is missing here is missing; any other address may be one of the app's screens. */
const SERVER_PATHS = /^\/(api|assets|media|\.well-known)\//;

function wantsScreen({ method, url, headers }: FastifyRequest): boolean {
  if (method !== 'GET' && method !== 'HEAD') return false;
  if (SERVER_PATHS.test(url)) return false;
  const namesFile = /^[^?]*\.\w+(\?|$)/.test(url);
  return !namesFile || Boolean(headers.accept?.includes('text/html'));
}

/** Serves the browser build, if there is one, and answers every address that has no route. */
export function serveBrowserApp(app: App, webDir: string | undefined): void {
  if (webDir) {
    const hashedFiles = join(webDir, 'assets') + sep;
    app.register(fastifyStatic, {
      root: webDir,
      wildcard: false,
      preCompressed: true,
      globIgnore: ['**/*.br', '**/*.gz'],
      cacheControl: false,
      setHeaders(reply, path) {
        const isHashed = path.startsWith(hashedFiles);
        reply.header(
          'cache-control',
          isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }

  app.setNotFoundHandler({ preHandler: app.rateLimit() }, (request, reply) => {
    if (webDir && wantsScreen(request)) return reply.sendFile('index.html');
    throw new Refusal('not_found');
  });
}
