import { expect } from 'vitest';
import { dumpDatabase } from '../../support/databaseDump';
import type { TestServer } from '../../support/server';
import { entry, FINAL, openGroup, person } from '../groups/support';

export const ROLES = ['anonymous', 'stranger', 'removed', 'member', 'host'] as const;

async function expectSuccess(request) {
  const { status, body } = await request;
  expect(status, JSON.stringify(body)).toBe(200);
  return body;
}

/** Creates a group with one user per role. `seat` is that of a further member, who has scored. */
export async function createFixture(server: TestServer, { isGroupClosed = false } = {}) {
  const group = await openGroup(server);
  const { host, path } = group;
  const member = await group.guest('Mia');
  const otherMember = await group.guest('Ben');
  const removed = await group.guest('Rolf');
  await expectSuccess(host.delete(`${path}/members/${removed.seat}`));
  await expectSuccess(group.score(otherMember, 'SE', 12));

  let resultToken;
  if (isGroupClosed) {
    await expectSuccess(host.post(`${path}/close`));
    resultToken = (await expectSuccess(host.put(`${path}/result-link`))).group.resultToken;
  }

  const stranger = await person(server);
  return {
    users: { anonymous: { token: undefined }, stranger, removed, member, host },
    groupId: group.id,
    code: group.code,
    token: resultToken,
    seat: otherMember.seat,
    showId: FINAL,
    entryId: entry('SE'),
  };
}

export type Fixture = Awaited<ReturnType<typeof createFixture>>;

const TABLES_WRITTEN_BY_TIMERS = ['jobs', 'purchase_sweeps', 'group_reaction_counts'];

export function dumpStoredData(server: TestServer) {
  return dumpDatabase(server.pool, TABLES_WRITTEN_BY_TIMERS);
}
