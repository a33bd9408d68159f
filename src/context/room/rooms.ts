import { nextEditTime } from '../../../domain/edits';
import { scoreEventSchema, type ScoreEvent } from '../../../domain/groups/events';
import { isPassing } from '../../api/backend';
import type { Base } from '../base';
import { createRoom, type Room } from './room';

const scoreKey = (groupId: string, entryId: string) => `${groupId}/${entryId}`;

/** The signed-in user's rooms, and their scores on the way to them. */
export async function createRooms(base: Base, refreshCatalogue: () => void) {
  const rooms = new Map<string, Room>();

  function get(groupId: string): Room {
    const room =
      rooms.get(groupId) ??
      createRoom(base, groupId, refreshCatalogue, () => getPendingScores(groupId));
    rooms.set(groupId, room);
    return room;
  }

  function getPendingScores(groupId: string): ScoreEvent[] {
    return Object.values(waiting.store.getState()).filter(score => score.groupId === groupId);
  }

  function forgetAll() {
    rooms.forEach(room => room.stop());
    rooms.clear();
  }

  async function deliver(score: ScoreEvent, key: string): Promise<boolean> {
    const room = get(score.groupId);
    const result = await room.sendScore(score);
    if (result.ok) return true;
    // A room that has been forgotten belongs to an account that has since signed out.
    if (isPassing(result.failure) || room !== rooms.get(score.groupId)) return false;
    if (result.failure.code === 'group_closed') return tooLate.put({ [key]: score });
    base.toasts.showFailure(result.failure);
    return true;
  }

  const tooLate = await base.accountStorage.openMap('outbox', 'lateScore', scoreEventSchema);
  const waiting = await base.outbox.openLane({ name: 'score', schema: scoreEventSchema, deliver });

  /** One's own score as the screens show it: the confirmed one, under any that is waiting. */
  function ownScore(groupId: string, entryId: string) {
    const { mine, isFinal } = get(groupId).store.getState();
    const unsent = isFinal ? undefined : waiting.store.getState()[scoreKey(groupId, entryId)];
    return { value: (unsent ?? mine[entryId])?.value ?? null, isWaiting: unsent !== undefined };
  }

  base.session.onAccountChange(forgetAll);
  base.onStop(forgetAll);

  return {
    get,
    ownScore,
    waiting: waiting.store,
    /** Scores that reached a group after it closed. They stay until the user has dealt with them. */
    tooLate: tooLate.store,

    /** Scores an entry, or clears it with null. Does nothing in a closed group. */
    async score(groupId: string, entryId: string, value: number | null) {
      const { group, mine } = get(groupId).store.getState();
      if (group?.state === 'closed' || ownScore(groupId, entryId).value === value) return;
      const key = scoreKey(groupId, entryId);
      const replaced = Math.max(
        mine[entryId]?.updatedAt ?? 0,
        waiting.store.getState()[key]?.updatedAt ?? 0,
      );
      const updatedAt = nextEditTime(base.clock.now(), replaced);
      await waiting.put({ [key]: { groupId, entryId, value, updatedAt } });
    },

    dismissTooLate: (groupId: string) =>
      tooLate.remove(Object.keys(tooLate.store.getState()).filter(key => key.startsWith(groupId))),
  };
}

export type Rooms = Awaited<ReturnType<typeof createRooms>>;
