import type { Catalogue } from '../../domain/catalogue/catalogue';
import { capEditTime } from '../../domain/edits';
import type { ReactionEvent, ScoreEvent } from '../../domain/groups/events';
import { EMOJI } from '../../domain/groups/reactions';
import type { RoomSnapshot } from '../../domain/groups/schemas';
import { Refusal } from '../../domain/refusals';
import type { ServerContext } from '../context';
import { createActivityLog } from './activity';
import { createChanges } from './changes';
import { REACTIONS, READS, SCORES } from './limits';
import { createHub } from './live/hub';
import { createReactionCounts } from './reactionCounts';
import { createScoreBatcher } from './scores/batcher';
import { createSnapshotReader } from './snapshot';
import { createStateLoader, findMember, requireMember, requireOpen } from './state';

/** A disqualified entry can still be scored. A withdrawn one cannot. */
function scorableIn(catalogue: Catalogue, entryId: string) {
  const entry = catalogue.entry(entryId);
  return entry?.status === 'withdrawn' ? undefined : entry;
}

/** What the HTTP routes and the socket events both call. */
export function createGroupService(context: ServerContext) {
  const { pool, clock, limiter, catalogue } = context;
  const reactionCounts = createReactionCounts(context);
  const hub = createHub(context, groupId => void reactionCounts.saveGroup(groupId));
  const readSnapshot = createSnapshotReader(context);
  const loadState = createStateLoader(pool);
  const activity = createActivityLog(context);
  const batcher = createScoreBatcher(context, hub.getDelays, update => {
    activity.markRecorded(update.groupId);
    hub.announce(update);
  });

  async function findEntry(entryId: string) {
    return (
      scorableIn(catalogue.current(), entryId) ?? scorableIn(await catalogue.latest(), entryId)
    );
  }

  /** From the room on this process if that knows the member, and otherwise from the database. */
  async function stateFor(groupId: string, userId: string) {
    const known = hub.rooms.get(groupId)?.state();
    if (known && findMember(known, userId)) return known;
    await limiter.take(READS, userId);
    return loadState(groupId);
  }

  return {
    hub,
    changes: createChanges(pool, hub.announce),
    saveReactionCounts: reactionCounts.saveGroup,
    findEntry,
    stateFor,

    async snapshot(groupId: string, userId: string): Promise<RoomSnapshot> {
      const snapshot = await readSnapshot(groupId, userId);
      if (snapshot.group.state === 'open') await activity.recordActivity(groupId);
      return { ...snapshot, present: hub.presentIn(groupId) };
    },

    async score(userId: string, event: ScoreEvent, socketId?: string) {
      await limiter.take(SCORES, userId);
      const { groupId, entryId, value } = event;
      const showId = (await findEntry(entryId))?.showId ?? null;
      const updatedAt = capEditTime(event.updatedAt, clock.now().getTime());
      const claimedAt = updatedAt < event.updatedAt ? event.updatedAt : null;
      return batcher.save({
        groupId,
        userId,
        showId,
        entryId,
        value,
        updatedAt,
        claimedAt,
        socketId,
      });
    },

    async react(userId: string, { groupId, emoji, entryId }: ReactionEvent) {
      const state = await stateFor(groupId, userId);
      const { seat } = requireMember(state, userId);
      requireOpen(state);
      if (entryId && (await findEntry(entryId))?.showId !== state.group.showId) {
        throw new Refusal('entry_unknown');
      }
      await limiter.take(REACTIONS, userId);

      hub.announce({ kind: 'reaction', groupId, reaction: [seat, EMOJI.indexOf(emoji)] });
      const about = entryId ?? state.group.onStageEntryId;
      if (about) reactionCounts.add({ groupId, entryId: about, emoji, count: 1 });
      await activity.recordActivity(groupId);
    },

    async close() {
      await batcher.answered();
      await hub.close();
      await reactionCounts.close();
    },
  };
}

export type GroupService = ReturnType<typeof createGroupService>;
