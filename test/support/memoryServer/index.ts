import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { ZodError } from 'zod';
import { API_PREFIX } from '../../../domain/api';
import { indexCatalogue } from '../../../domain/catalogue/catalogue';
import { buildTables } from '../../../domain/catalogue/sync';
import { Refusal, refusalStatus } from '../../../domain/refusals';
import { readShippedTables } from '../catalogue';
import { createAccounts } from './accounts';
import { groupRoutes } from './groups';
import { scorecardRoutes } from './scorecards';

let shippedTables;

/** The server's main calls with no database, for tests of slow, unreachable and refused. */
export async function startMemoryServer() {
  const tables = await (shippedTables ??= readShippedTables());
  const catalogue = indexCatalogue(tables);
  const accounts = createAccounts();
  const routes = Object.entries({
    'GET /catalogue': () => ({ changedAt: 1, tables }),
    'GET /catalogue/changes': () => ({
      from: 1,
      changedAt: 1,
      changed: buildTables(() => []),
      removed: {},
    }),
    'GET /purchases/checkout': () => ({ stores: ['apple', 'google'], accountHint: null }),
    ...accounts.routes,
    ...scorecardRoutes(catalogue),
    ...groupRoutes(catalogue),
  }).map(([route, handle]) => ({
    pattern: RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
    handle,
  }));

  const calls = [];
  let fault = null;

  async function answer(request, call, query) {
    const body = JSON.parse((await text(request)) || 'null');
    if (fault?.matches.test(call)) await fault.apply(request);
    const route = routes.find(({ pattern }) => pattern.test(call));
    if (!route) throw new Refusal('not_found');
    const token = request.headers.authorization?.replace('Bearer ', '');
    const params = route.pattern.exec(call).groups;
    return route.handle({ body, query, params, token, account: () => accounts.require(token) });
  }

  const http = createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, url);
    const call = `${request.method} ${pathname.replace(API_PREFIX, '')}`;
    const send = (status, body) =>
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
    calls.push(call);
    try {
      const body = await answer(request, call, searchParams);
      send(body ? 200 : 204, body);
    } catch (error) {
      const refusal = error instanceof ZodError ? new Refusal('invalid_request') : error;
      if (!(refusal instanceof Refusal)) throw error;
      send(refusalStatus[refusal.code], refusal.body);
    }
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${http.address().port}`;

  function setFault(next) {
    fault?.end?.();
    fault = next;
  }

  // A fault applies to the calls that match, such as /^PUT/, and lasts until the next or `recover`.
  return {
    url,
    /** Such as `PUT /scorecards/<id>`, oldest first. */
    calls,
    latestCode: accounts.latestCode,
    /** Holds answers back. */
    delay(matches = /./) {
      let end;
      const ended = new Promise(resolve => (end = resolve));
      setFault({ matches, apply: () => ended, end });
    },
    /** Cuts the connection, as when the server cannot be reached. */
    fail(matches = /./) {
      const apply = request => {
        request.socket.destroy();
        throw new Refusal('unavailable');
      };
      setFault({ matches, apply });
    },
    /** Answers with a refusal: `group_closed` is 409, `unauthorized` 401 and `banned` 403. */
    refuse(code, matches = /./) {
      setFault({ matches, apply: () => Promise.reject(new Refusal(code)) });
    },
    recover: () => setFault(null),
    async close() {
      http.closeAllConnections();
      await new Promise(resolve => http.close(resolve));
    },
  };
}
