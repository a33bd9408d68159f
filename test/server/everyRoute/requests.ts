import findKey from 'lodash/findKey';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import { ownNetwork } from '../../../dev/login';
import { refusalSchema, refusalStatus } from '../../../domain/refusals';
import type { TestServer } from '../../support/server';
import type { RouteCase } from './cases';
import type { Fixture } from './fixture';

const PATH_PARAMETER = /:\w+|\*/g;

const getParameterName = (placeholder: string) => placeholder.replace(':', '');
const serializeValue = value => (typeof value === 'string' ? value : JSON.stringify(value));

/** Builds the case's valid request, authenticated as the fixture's user with `role`. */
export function buildRequest(routeCase: RouteCase, fixture: Fixture, role = 'host') {
  const [method, pathPattern] = routeCase.route.split(' ');
  const parameterNames = (pathPattern.match(PATH_PARAMETER) ?? []).map(getParameterName);
  return {
    method,
    pathPattern,
    params: pick({ ...fixture, ...routeCase.params }, parameterNames),
    query: { ...routeCase.query },
    body: routeCase.createBody?.(fixture),
    token: fixture.users[role].token,
  };
}

/** Returns 'ok', a 4xx refusal code, or the status and body of any other response. */
function getOutcome({ statusCode, headers, body }) {
  if (statusCode < 300) return 'ok';
  if (statusCode >= 500) return `${statusCode} ${body}`;
  // An HTML error page has no code, so the first code with its status stands for it.
  if (String(headers['content-type']).startsWith('text/html')) {
    return findKey(refusalStatus, status => status === statusCode);
  }
  const code = refusalSchema.safeParse(JSON.parse(body)).data?.code;
  return refusalStatus[code] === statusCode ? code : `${statusCode} ${body}`;
}

/** Sends a result of `buildRequest`, which may also have `rawBody`, `pathSuffix` and `headers`. */
export async function sendRequest(server: TestServer, request) {
  const { method, pathPattern, params, query, token, pathSuffix = '' } = request;
  const path = pathPattern.replace(PATH_PARAMETER, placeholder =>
    encodeURIComponent(serializeValue(params[getParameterName(placeholder)])),
  );
  const payload = request.rawBody ?? JSON.stringify(request.body);

  // Injected because, over TCP, the 413 for an oversized body races with the upload.
  const response = await server.app.inject({
    method,
    url: `${path}${pathSuffix}?${new URLSearchParams(mapValues(query, serializeValue))}`,
    payload,
    headers: {
      ...ownNetwork(),
      ...(payload !== undefined && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
      ...request.headers,
    },
  });
  return getOutcome(response);
}
