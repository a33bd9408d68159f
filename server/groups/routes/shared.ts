import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { idSchema, roomSnapshotSchema, seatSchema } from '../../../domain/groups/schemas';
import type { Limit } from '../../cluster/limiter';
import type { ServerContext } from '../../context';
import type { Change } from '../changes';
import { CHANGES } from '../limits';
import type { GroupService } from '../service';

export const groupParams = z.object({ groupId: idSchema });
export const seatParams = groupParams.extend({ seat: z.coerce.number().pipe(seatSchema) });

/** Most routes answer with the room as it now is. */
export const roomResponse = { 200: roomSnapshotSchema };
export const roomRoute = { params: groupParams, response: roomResponse };

type GroupRequest = Pick<FastifyRequest, 'headers'> & { params: z.infer<typeof groupParams> };

export function createRouteParts(context: ServerContext, groups: GroupService) {
  /** The caller's account id, counting the request towards one of their limits. */
  async function caller(request: Pick<FastifyRequest, 'headers'>, limit: Limit = CHANGES) {
    const { userId } = await context.sessions.require(request);
    await context.limiter.take(limit, userId);
    return userId;
  }

  /** Makes the caller's change, and resolves to the room after it. */
  async function changeRoom(
    request: GroupRequest,
    changeBy: (userId: string) => Change | Promise<Change>,
  ) {
    const { groupId } = request.params;
    const userId = await caller(request);
    await groups.changes.make(groupId, await changeBy(userId));
    return groups.snapshot(groupId, userId);
  }

  return { ...context, groups, caller, changeRoom };
}

export type RouteParts = ReturnType<typeof createRouteParts>;
