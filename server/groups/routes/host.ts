import { groupChangeSchema, revealSchema } from '../../../domain/groups/schemas';
import type { App } from '../../http/app';
import { closeByHost } from '../closing';
import { replaceCode, setRevealStep, updateGroup } from '../hostTools';
import { removeMember } from '../members';
import { setResultLink } from '../resultLinks';
import { roomRoute, seatParams, type RouteParts } from './shared';

/** What only the host can do. */
export function addHostRoutes(app: App, { clock, groups, changeRoom }: RouteParts) {
  app.patch('/groups/:groupId', { schema: { ...roomRoute, body: groupChangeSchema } }, request =>
    changeRoom(request, async userId => {
      const { onStageEntryId } = request.body;
      const onStage = onStageEntryId ? await groups.findEntry(onStageEntryId) : undefined;
      return updateGroup(userId, request.body, onStage);
    }),
  );

  app.post('/groups/:groupId/code', { schema: roomRoute }, request =>
    changeRoom(request, replaceCode),
  );

  app.delete(
    '/groups/:groupId/members/:seat',
    { schema: { ...roomRoute, params: seatParams } },
    request => changeRoom(request, userId => removeMember(userId, request.params.seat)),
  );

  app.post('/groups/:groupId/close', { schema: roomRoute }, request =>
    changeRoom(request, async userId => {
      await groups.saveReactionCounts(request.params.groupId);
      return closeByHost(userId, clock.now());
    }),
  );

  app.put('/groups/:groupId/reveal', { schema: { ...roomRoute, body: revealSchema } }, request =>
    changeRoom(request, userId => setRevealStep(userId, request.body.step)),
  );

  app.route({
    method: ['PUT', 'DELETE'],
    url: '/groups/:groupId/result-link',
    schema: roomRoute,
    handler: request =>
      changeRoom(request, userId => setResultLink(userId, request.method === 'PUT')),
  });
}
