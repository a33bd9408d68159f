import {
  idSchema,
  memberNameSchema,
  reportSchema,
  scoreEditSchema,
} from '../../../domain/groups/schemas';
import { transaction } from '../../db/pool';
import type { App } from '../../http/app';
import { READS, REPORTS } from '../limits';
import { createLoadShedder } from '../loadShedding';
import { leave, rename } from '../members';
import { reportMember, setBlocked } from '../safety';
import { groupParams, roomRoute, seatParams, type RouteParts } from './shared';

/** What every member can do. */
export function addMemberRoutes(app: App, parts: RouteParts) {
  const { pool, clock, sessions, groups, caller, changeRoom } = parts;
  const admitRead = createLoadShedder();

  // Clients poll this route. Like the socket's `join`, it skips the cost of a response schema.
  app.get('/groups/:groupId', { schema: { params: groupParams } }, async request => {
    await admitRead();
    return groups.snapshot(request.params.groupId, await caller(request, READS));
  });

  app.put(
    '/groups/:groupId/scores/:entryId',
    {
      schema: {
        params: groupParams.extend({ entryId: idSchema }),
        body: scoreEditSchema,
        response: { 200: scoreEditSchema },
      },
    },
    async request => {
      const { userId } = await sessions.require(request);
      return groups.score(userId, { ...request.params, ...request.body });
    },
  );

  app.patch('/groups/:groupId/me', { schema: { ...roomRoute, body: memberNameSchema } }, request =>
    changeRoom(request, userId => rename(userId, request.body.displayName)),
  );

  app.delete('/groups/:groupId/me', { schema: { params: groupParams } }, async (request, reply) => {
    await groups.changes.make(request.params.groupId, leave(await caller(request)));
    return reply.status(204).send();
  });

  app.route({
    method: ['PUT', 'DELETE'],
    url: '/groups/:groupId/members/:seat/block',
    schema: { ...roomRoute, params: seatParams },
    async handler(request) {
      const userId = await caller(request);
      const complaint = { ...request.params, userId };
      await transaction(pool, db => setBlocked(db, complaint, request.method === 'PUT'));
      return groups.snapshot(complaint.groupId, userId);
    },
  });

  app.post(
    '/groups/:groupId/members/:seat/report',
    { schema: { params: seatParams, body: reportSchema } },
    async (request, reply) => {
      const complaint = { ...request.params, userId: await caller(request, REPORTS) };
      await reportMember(pool, complaint, request.body.reason, clock.now());
      return reply.status(204).send();
    },
  );
}
