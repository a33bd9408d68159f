import { randomUUID } from 'node:crypto';
import { EMOJI } from '../../../domain/groups/reactions';
import { uniqueEmail } from '../../support/server';
import { ROLES, type Fixture } from './fixture';

/** A valid request to one route, and its expected outcome for each role. */
export interface RouteCase {
  route: string;
  /** By role: 'ok' or a refusal code. */
  expected: Record<string, string>;
  isGroupClosed?: boolean;
  /** The route counts requests separately from the limit that all others share. */
  hasOwnRateLimit?: boolean;
  /** Path parameters. Each defaults to the fixture's property of the same name. */
  params?: object;
  query?: object;
  createBody?: (fixture: Fixture) => object;
}

const mapRolesTo = (outcome: string) => Object.fromEntries(ROLES.map(role => [role, outcome]));
const ANYONE = mapRolesTo('ok');
const SIGNED_IN = { ...ANYONE, anonymous: 'unauthorized' };
const NOT_REMOVED = { ...SIGNED_IN, removed: 'removed' };
const MEMBERS = { ...NOT_REMOVED, stranger: 'not_member' };
const HOST = { ...MEMBERS, member: 'not_host' };

const GROUP_PATH = '/api/v1/groups/:groupId';
let renameCount = 0;
const createScore = () => ({ value: 7, updatedAt: Date.now() });

export function formatCaseName({ route, isGroupClosed }: RouteCase) {
  return isGroupClosed ? `${route} (closed group)` : route;
}

// prettier-ignore
export const ROUTE_CASES: RouteCase[] = [
  { route: 'GET /health', expected: ANYONE },
  { route: 'GET /health/ready', expected: ANYONE },
  { route: 'GET /terms', expected: ANYONE, query: { lang: 'de' } },
  { route: 'GET /privacy', expected: ANYONE, query: { lang: 'de' } },
  { route: 'GET /contact', expected: ANYONE, query: { lang: 'de' } },
  { route: 'GET /delete-account', expected: ANYONE, query: { lang: 'de' } },
  { route: 'POST /delete-account', expected: ANYONE, createBody: () => ({ email: uniqueEmail() }) },
  { route: 'GET /.well-known/apple-app-site-association', expected: ANYONE },
  { route: 'GET /.well-known/assetlinks.json', expected: ANYONE },
  { route: 'GET /app-ads.txt', expected: mapRolesTo('not_found') },
  { route: 'GET /media/*', expected: mapRolesTo('not_found'), params: { '*': 'abc123.webp' } },
  { route: 'GET /results/:token', expected: ANYONE, isGroupClosed: true, query: { lang: 'de' } },
  { route: 'GET /results/:token/preview.png', expected: ANYONE, isGroupClosed: true,
    hasOwnRateLimit: true },

  { route: 'POST /api/v1/auth/code', expected: ANYONE,
    createBody: () => ({ email: uniqueEmail(), language: 'en' }) },
  { route: 'POST /api/v1/auth/verify', expected: mapRolesTo('code_expired'),
    createBody: ({ users }) => ({ email: users.host.email, code: '123456', language: 'en' }) },
  { route: 'DELETE /api/v1/auth/session', expected: SIGNED_IN },
  { route: 'GET /api/v1/account', expected: SIGNED_IN },
  { route: 'PATCH /api/v1/account', expected: SIGNED_IN,
    createBody: () => ({ displayName: 'Anna', language: 'de' }) },
  { route: 'DELETE /api/v1/account', expected: SIGNED_IN },

  { route: 'GET /api/v1/catalogue', expected: ANYONE },
  { route: 'GET /api/v1/catalogue/changes', expected: ANYONE, query: { since: 2 ** 42 } },

  { route: 'GET /api/v1/scorecards', expected: SIGNED_IN, query: { since: 0 } },
  { route: 'PUT /api/v1/scorecards/:id', expected: SIGNED_IN, params: { id: randomUUID() },
    createBody: ({ showId, entryId }) => ({ showId, title: 'Mine', createdAt: 1, updatedAt: 2,
      scores: { [entryId]: { value: 7, note: 'Key change' } } }) },
  { route: 'DELETE /api/v1/scorecards/:id', expected: SIGNED_IN, params: { id: randomUUID() } },

  { route: 'GET /api/v1/groups', expected: SIGNED_IN },
  { route: 'POST /api/v1/groups', expected: { ...SIGNED_IN, host: 'free_limit' },
    createBody: ({ showId }) =>
      ({ id: randomUUID(), showId, displayName: 'Anna', title: 'Ours', hiddenBoard: false }) },
  { route: 'GET /api/v1/invitations/:code', expected: NOT_REMOVED },
  { route: 'POST /api/v1/groups/join', expected: NOT_REMOVED,
    createBody: ({ code }) => ({ code, displayName: 'Anna' }) },

  { route: `GET ${GROUP_PATH}`, expected: MEMBERS },
  { route: `GET ${GROUP_PATH}`, expected: MEMBERS, isGroupClosed: true },
  { route: `PUT ${GROUP_PATH}/scores/:entryId`, expected: MEMBERS, createBody: createScore },
  { route: `PUT ${GROUP_PATH}/scores/:entryId`, isGroupClosed: true, createBody: createScore,
    expected: { ...MEMBERS, member: 'group_closed', host: 'group_closed' } },
  { route: `PATCH ${GROUP_PATH}/me`, expected: MEMBERS,
    createBody: () => ({ displayName: `Anna ${++renameCount}` }) },
  { route: `DELETE ${GROUP_PATH}/me`, expected: { ...MEMBERS, host: 'host_must_close' } },
  { route: `PUT ${GROUP_PATH}/members/:seat/block`, expected: MEMBERS },
  { route: `DELETE ${GROUP_PATH}/members/:seat/block`, expected: MEMBERS },
  { route: `POST ${GROUP_PATH}/members/:seat/report`, expected: MEMBERS,
    createBody: () => ({ reason: 'name' }) },

  { route: `PATCH ${GROUP_PATH}`, expected: HOST,
    createBody: ({ entryId }) => ({ locked: true, onStageEntryId: entryId }) },
  { route: `POST ${GROUP_PATH}/code`, expected: HOST },
  { route: `DELETE ${GROUP_PATH}/members/:seat`, expected: HOST },
  { route: `POST ${GROUP_PATH}/close`, expected: HOST },
  { route: `PUT ${GROUP_PATH}/reveal`, expected: HOST, isGroupClosed: true, createBody: () => ({ step: 1 }) },
  { route: `PUT ${GROUP_PATH}/result-link`, expected: HOST, isGroupClosed: true },
  { route: `DELETE ${GROUP_PATH}/result-link`, expected: HOST, isGroupClosed: true },

  { route: 'GET /api/v1/purchases/checkout', expected: ANYONE },
  { route: 'POST /api/v1/purchases/verify', expected: mapRolesTo('purchase_invalid'),
    createBody: () => ({ store: 'apple', token: 'a.b.c', move: false }) },
  { route: 'POST /api/v1/purchases/verify', expected: mapRolesTo('purchase_invalid'),
    createBody: () => ({ store: 'google', token: 'made-up-token', move: false }) },
  { route: 'POST /api/v1/purchases/notifications/:store', expected: mapRolesTo('unauthorized'),
    params: { store: 'apple' }, createBody: () => ({ signedPayload: 'a.b.c' }) },
  { route: 'POST /api/v1/purchases/notifications/:store', expected: mapRolesTo('unauthorized'),
    params: { store: 'google' }, createBody: () => ({ message: { data: 'e30=' } }) },
];

/** A valid payload for each socket event, and its expected outcome for each role. */
export const EVENT_CASES = [
  { event: 'pulse', expected: SIGNED_IN },
  { event: 'join', expected: MEMBERS, createPayload: ({ groupId }: Fixture) => ({ groupId }) },
  {
    event: 'score',
    expected: MEMBERS,
    createPayload: ({ groupId, entryId }: Fixture) => ({ groupId, entryId, ...createScore() }),
  },
  {
    event: 'reaction',
    expected: MEMBERS,
    createPayload: ({ groupId, entryId }: Fixture) => ({ groupId, entryId, emoji: EMOJI[0] }),
  },
];
