import type { Redis } from 'ioredis';
import type { Pool } from 'pg';
import type { AccountDeletion } from './account/deletion';
import type { Sessions } from './auth/sessions';
import type { CatalogueMemory } from './catalogue/memory';
import type { Clock } from './clock';
import type { EventBus } from './cluster/events';
import type { Jobs } from './cluster/jobs';
import type { Limiter } from './cluster/limiter';
import type { App } from './http/app';
import type { Log } from './log';
import type { Mailer } from './mailer';
import type { Stores } from './purchases/stores';
import type { Settings } from './settings';
import type { Translator } from './translator';

/** Everything that a feature may use. */
export interface ServerContext {
  settings: Settings;
  pool: Pool;
  /** Present when several processes act as one. */
  redis: Redis | undefined;
  mailer: Mailer;
  stores: Stores;
  clock: Clock;
  log: Log;
  catalogue: CatalogueMemory;
  sessions: Sessions;
  limiter: Limiter;
  events: EventBus;
  jobs: Jobs;
  accountDeletion: AccountDeletion;
  translator: Translator;
}

export interface Feature {
  /** Adds routes under the API's prefix. */
  api?(app: App): void | Promise<void>;
  /** Adds routes at the root. `app.server` is the HTTP server. */
  root?(app: App): void | Promise<void>;
  /** Runs at shutdown, before the HTTP server closes and while the database is still there. */
  close?(): void | Promise<void>;
}
