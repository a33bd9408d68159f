import {
  joinEventSchema,
  reactionEventSchema,
  scoreEventSchema,
  type ClientEvents,
  type JoinResponse,
} from '../../domain/groups/events';
import { Refusal } from '../../domain/refusals';
import { rateLimited } from '../cluster/limiter';
import type { ServerContext } from '../context';
import { parseInput } from '../http/input';
import { toRefusal } from '../http/refusals';
import { READS } from './limits';
import type { MemberSocket } from './live/sockets';
import type { GroupService } from './service';

type Acknowledge = (answer?: unknown) => void;

const isAcknowledge = (value: unknown): value is Acknowledge => typeof value === 'function';

export function addSocketEvents({ catalogue, limiter, log }: ServerContext, groups: GroupService) {
  const { io, rooms, floodWaitMs } = groups.hub;

  async function joinRoom(socket: MemberSocket, groupId: string): Promise<JoinResponse> {
    const { userId } = socket.data;
    await limiter.take(READS, userId);
    const state = await groups.stateFor(groupId, userId);
    if (socket.disconnected) throw new Refusal('unavailable');
    // The socket subscribes before its snapshot is read, so no change is lost between the two.
    rooms.enter(socket, state);
    try {
      const [snapshot, { changedAt }] = await Promise.all([
        groups.snapshot(groupId, userId),
        catalogue.latestVersion(),
      ]);
      return { ...snapshot, catalogueVersion: changedAt };
    } catch (error) {
      if (socket.rooms.has(groupId)) rooms.leave(socket);
      throw error;
    }
  }

  async function answer(socket: MemberSocket, event: keyof ClientEvents, input: unknown) {
    const waitMs = floodWaitMs(socket);
    if (waitMs > 0) throw rateLimited(waitMs);
    switch (event) {
      case 'pulse':
        return null;
      case 'join':
        return joinRoom(socket, parseInput(joinEventSchema, input).groupId);
      case 'score':
        return groups.score(socket.data.userId, parseInput(scoreEventSchema, input), socket.id);
      case 'reaction':
        await groups.react(socket.data.userId, parseInput(reactionEventSchema, input));
        return null;
      default:
        throw new Refusal('not_found');
    }
  }

  io.on('connection', socket => {
    socket.onAny((event: keyof ClientEvents, ...args: unknown[]) => {
      const acknowledge = args.find(isAcknowledge);
      answer(socket, event, args[0]).then(acknowledge, (error: unknown) => {
        const refusal = toRefusal(error, log);
        acknowledge?.(refusal.body);
      });
    });
    socket.on('disconnect', () => rooms.leave(socket));
  });
}
