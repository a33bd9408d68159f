import * as z from 'zod';
import { groupCodeSchema } from '../../../domain/groups/code';
import {
  groupListSchema,
  invitationSchema,
  joinRequestSchema,
  newGroupSchema,
} from '../../../domain/groups/schemas';
import { Refusal } from '../../../domain/refusals';
import { transaction } from '../../db/pool';
import type { App } from '../../http/app';
import { networkOf } from '../../http/network';
import { groupIdOfCode } from '../codes';
import { createGroup, invitationTo, joinGroup } from '../joining';
import { NEW_GROUPS, READS } from '../limits';
import { listGroups } from '../list';
import { readState } from '../state';
import { roomResponse, type RouteParts } from './shared';

/** Finding, creating and joining groups. */
export function addEntranceRoutes(app: App, parts: RouteParts) {
  const { pool, clock, catalogue, groups, caller } = parts;

  app.get('/groups', { schema: { response: { 200: groupListSchema } } }, async request => ({
    groups: await listGroups(pool, await caller(request, READS)),
  }));

  app.post(
    '/groups',
    { schema: { body: newGroupSchema, response: roomResponse } },
    async request => {
      const { body } = request;
      const userId = await caller(request, NEW_GROUPS);
      if (!(await catalogue.latest()).show(body.showId)) throw new Refusal('show_unknown');
      await transaction(pool, db => createGroup(db, userId, body, clock.now()));
      return groups.snapshot(body.id, userId);
    },
  );

  app.get(
    '/invitations/:code',
    {
      schema: { params: z.object({ code: groupCodeSchema }), response: { 200: invitationSchema } },
    },
    async request => {
      const userId = await caller(request, READS);
      const asker = { userId, network: networkOf(request) };
      const groupId = await groupIdOfCode(parts, request.params.code, asker);
      return invitationTo(await readState(pool, groupId), userId);
    },
  );

  app.post(
    '/groups/join',
    { schema: { body: joinRequestSchema, response: roomResponse } },
    async request => {
      const userId = await caller(request);
      const asker = { userId, network: networkOf(request) };
      const groupId = await groupIdOfCode(parts, request.body.code, asker);
      const guest = { ...request.body, groupId, userId };
      await groups.changes.commit(groupId, db => joinGroup(db, guest, clock.now()));
      return groups.snapshot(groupId, userId);
    },
  );
}
