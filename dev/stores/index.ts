import formbody from '@fastify/formbody';
import { fastify, type FastifyInstance } from 'fastify';
import type { Clock } from '../../server/clock';
import { createAppleVerifier } from '../../server/purchases/apple';
import { createGoogleVerifier } from '../../server/purchases/google';
import type { Transport } from '../../server/purchases/verifier';
import { createMarket } from './market';
import { openOrders } from './orders';
import { addPage } from './page';
import { NO_FAULTS } from './parts';
import { addTill } from './till';

interface LocalStoresOptions {
  /** Where the server will listen, for sending it notifications. */
  serverUrl: string;
  clock: Clock;
  /** A folder for whatever should survive a restart of `npm run dev`. Tests give none. */
  stateDir?: string;
}

/** An App Store and a Google Play on loopback, with the production verifiers pointed at them. */
export async function startLocalStores({ serverUrl, clock, stateDir }: LocalStoresOptions) {
  const faults = { ...NO_FAULTS };
  const market = await createMarket({
    serverUrl,
    clock,
    faults,
    orders: openOrders(clock, stateDir),
  });
  const { appStore, play } = market;

  const app = fastify({ forceCloseConnections: true });
  app.register(formbody);
  addTill(app, market);
  for (const { addApi } of [appStore, play]) {
    app.register((api, _options, done) => {
      api.addHook('onRequest', async (_request, reply) => {
        if (faults.outage) return reply.status(503).send();
      });
      addApi(api);
      done();
    });
  }
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  /** Whatever host a client names becomes the start of a local path, so no call can leave. */
  const transport: Transport = (address, options) => {
    const { host, pathname, search } = new URL(new Request(address).url);
    return fetch(`${url}/${host}${pathname}${search}`, options);
  };
  const rootCertificates = [appStore.chain.rootCertificate];

  return {
    ...market,
    url,
    transport,
    /** Handed to the server. */
    stores: {
      apple: createAppleVerifier(appStore.settings, {
        rootCertificates,
        onlineChecks: false,
        transport,
      }),
      google: createGoogleVerifier(play.settings, transport, clock),
    },
    /** Adds the routes that the browser reaches under /dev-stores. */
    routes(scope: FastifyInstance) {
      addTill(scope, market);
      addPage(scope, market);
    },
    close: () => app.close(),
  };
}
