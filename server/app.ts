import compress from '@fastify/compress';
import type { Redis } from 'ioredis';
import type { Pool } from 'pg';
import { API_PREFIX } from '../domain/api';
import { accountFeature } from './account';
import { createAccountDeletion } from './account/deletion';
import { authFeature } from './auth';
import { createSessions } from './auth/sessions';
import { catalogueFeature } from './catalogue';
import { openCatalogue } from './catalogue/memory';
import type { Clock } from './clock';
import { openEventBus } from './cluster/events';
import { startJobs } from './cluster/jobs';
import { createLimiter } from './cluster/limiter';
import { logRedisOutages } from './cluster/redis';
import type { Feature, ServerContext } from './context';
import { groupsFeature } from './groups';
import { createApp, type App } from './http/app';
import { serveBrowserApp } from './http/browserApp';
import { healthFeature } from './http/health';
import type { LogStream } from './log';
import type { Mailer } from './mailer';
import { pagesFeature } from './pages';
import { purchasesFeature } from './purchases';
import type { Stores } from './purchases/stores';
import { resultsFeature } from './results';
import { scorecardsFeature } from './scorecards';
import type { Settings } from './settings';
import { createTranslator } from './translator';

const FEATURES: ((context: ServerContext) => Feature)[] = [
  healthFeature,
  authFeature,
  accountFeature,
  catalogueFeature,
  scorecardsFeature,
  groupsFeature,
  resultsFeature,
  purchasesFeature,
  pagesFeature,
];

/** What the server is handed. Whoever opened the pool and Redis closes them. */
export interface ServerParts {
  settings: Settings;
  pool: Pool;
  mailer: Mailer;
  stores: Stores;
  clock: Clock;
  redis?: Redis;
  /** The folder of the browser build. */
  webDir?: string;
  /** Standard output, unless given. */
  logStream?: LogStream;
}

async function addApiRoutes(api: App, features: Feature[]) {
  await api.register(compress, { globalDecompression: false });
  api.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  for (const feature of features) api.register(async (scope: App) => feature.api?.(scope));
}

/** Builds the server without listening. */
export async function buildServer(parts: ServerParts) {
  const { settings, pool, mailer, stores, clock, redis } = parts;
  const app = createApp(settings, redis, parts.logStream);
  const { log } = app;
  if (redis) logRedisOutages(redis, log);

  const translator = await createTranslator();
  const events = await openEventBus(settings.databaseUrl, log);
  const jobs = startJobs(pool, clock, log);
  const context: ServerContext = {
    settings,
    pool,
    redis,
    mailer,
    stores,
    clock,
    log,
    events,
    jobs,
    translator,
    catalogue: await openCatalogue(pool, events, log),
    sessions: createSessions(pool, clock),
    limiter: createLimiter(clock, redis),
    accountDeletion: createAccountDeletion(pool, log),
  };

  // Each feature gets a scope of its own, so its hooks and body parsers touch no other.
  const features = FEATURES.map(createFeature => createFeature(context));
  app.register((api: App) => addApiRoutes(api, features), { prefix: API_PREFIX });
  for (const feature of features) app.register(async (scope: App) => feature.root?.(scope));
  app.register((scope: App) => serveBrowserApp(scope, parts.webDir));

  app.addHook('preClose', async () => {
    await jobs.stop();
    for (const feature of features) await feature.close?.();
  });
  app.addHook('onClose', () => events.close());

  return { app, context };
}
