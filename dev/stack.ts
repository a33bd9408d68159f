import { Refusal } from '../domain/refusals';
import type { ServerParts } from '../server/app';
import { systemClock } from '../server/clock';
import type { Environment } from '../server/environment';
import type { App } from '../server/http/app';
import { openServer } from '../server/lifecycle';
import { settingsFromEnvironment } from '../server/settings';
import { freePort } from './freePort';
import { addInboxPage } from './inbox';
import { startMailbox } from './mailbox';
import { startLocalStores } from './stores';
import { STORES_PATH } from './stores/phoneSettings';

const STOP_GRACE_MS = 200;
const LOOPBACK = /^(::1|(::ffff:)?127\.0\.0\.1)$/;

export interface StackOptions extends Partial<
  Pick<ServerParts, 'clock' | 'stores' | 'webDir' | 'logStream'>
> {
  databaseUrl: string;
  mediaDir: string;
  /** A free one, unless given. */
  port?: number;
  /** Settings to lay over the stack's own, by their environment names. */
  environment?: Environment;
  /** Where the local stores keep what should survive a restart. */
  stateDir?: string;
}

/** Every setting that a server on this computer needs, but for its database and media. */
export function localEnvironment(port: number, smtpUrl: string): Environment {
  return {
    HOST: '127.0.0.1',
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    TRUST_PROXY: 'loopback',
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'codes@sofajury.example',
    OPERATOR_NAME: 'Example Operator',
    OPERATOR_ADDRESS: '1 Example Street, Basel',
    OPERATOR_EMAIL: 'hello@sofajury.example',
    LOG_LEVEL: 'warn',
  };
}

export type Stack = Awaited<ReturnType<typeof startStack>>;

/** The production server on loopback, with a local mailbox and local app stores. */
export async function startStack(options: StackOptions) {
  const { clock = systemClock, webDir, logStream, stateDir } = options;
  const mailbox = await startMailbox();
  const port = options.port ?? (await freePort());
  const url = `http://127.0.0.1:${port}`;
  const settings = settingsFromEnvironment({
    ...localEnvironment(port, mailbox.smtpUrl),
    DATABASE_URL: options.databaseUrl,
    MEDIA_DIR: options.mediaDir,
    ...options.environment,
  });
  const localStores = await startLocalStores({ serverUrl: url, clock, stateDir });
  const stores = options.stores ?? localStores.stores;

  function addStandInRoutes(app: App) {
    // HOST may open the API to a phone on the Wi-Fi, but never the stand-ins.
    app.addHook('onRequest', ({ socket }, _reply, done) => {
      if (!LOOPBACK.test(socket.remoteAddress ?? '')) throw new Refusal('not_found');
      done();
    });
    addInboxPage(app, mailbox);
    app.register((scope: App) => localStores.routes(scope), { prefix: STORES_PATH });
  }

  async function start() {
    const opened = await openServer({ settings, stores, clock, webDir, logStream });
    opened.app.register(addStandInRoutes);
    await opened.listen();
    return opened;
  }

  let server = await start();
  let isRunning = true;

  async function stopServer() {
    if (!isRunning) return;
    isRunning = false;
    await server.stop(STOP_GRACE_MS);
  }

  return {
    url,
    mailbox,
    localStores,
    get app() {
      return server.app;
    },
    get context() {
      return server.context;
    },
    get pool() {
      return server.context.pool;
    },
    /** Stops the server alone. The mailbox and the stores run on. */
    stopServer,
    /** Starts a new server at the same address. */
    async restartServer() {
      await stopServer();
      server = await start();
      isRunning = true;
    },
    async close() {
      await stopServer();
      await Promise.all([mailbox.close(), localStores.close()]);
    },
  };
}
