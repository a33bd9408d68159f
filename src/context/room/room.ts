import throttle from 'lodash/throttle';
import type { ReactionRow, ScoreEvent, ServerEvents } from '../../../domain/groups/events';
import { EMOJI, REACTION_INTERVAL_MS, type Emoji } from '../../../domain/groups/reactions';
import {
  roomSnapshotSchema,
  type OwnScore,
  type RoomSnapshot,
} from '../../../domain/groups/schemas';
import { SECOND_MS } from '../../../domain/time';
import { isPassing, needsSignIn } from '../../api/backend';
import { createEmitter } from '../../api/emitter';
import { roomApi } from '../../api/groups';
import type { Failure, Result } from '../../types/failure';
import type { Base } from '../base';
import { keepConnected } from './connection';
import { createReplica } from './replica';

const SAVE_EVERY_MS = 3 * SECOND_MS;
const ECHO_WITHIN_MS = 4 * SECOND_MS;
const NO_SEAT: Failure['code'][] = ['removed', 'not_member', 'group_unknown'];

export interface Reaction {
  seat: number;
  emoji: Emoji;
}

/** One group as one member has it: what is known, the way to the server, and what they can do. */
export function createRoom(
  base: Base,
  groupId: string,
  refreshCatalogue: () => void,
  getPendingScores: () => ScoreEvent[],
) {
  const api = roomApi(base.request, groupId);
  const cache = base.accountStorage.cached('room', groupId, roomSnapshotSchema);
  const replica = createReplica();
  const { store } = replica;
  const reactions = createEmitter<Reaction>();
  let connection: ReturnType<typeof keepConnected> | undefined;
  let visitors = 0;
  let lastReactionAt = -Infinity;
  const sinceLastReactionMs = () => Math.abs(base.device.now() - lastReactionAt);

  const restored = cache.read().then(snapshot => {
    const { group, failure } = store.getState();
    const hasNoSeat = failure !== null && NO_SEAT.includes(failure.code);
    if (snapshot && !group && !hasNoSeat) replica.expectSnapshot()(snapshot);
  });

  async function save() {
    const snapshot = replica.toSnapshot();
    if (snapshot) await cache.write(snapshot);
  }
  const saveSoon = throttle(() => void save(), SAVE_EVERY_MS);
  const stopSaving = store.subscribe((now, before) => {
    saveSoon();
    if (now.group !== before.group || now.isFinal !== before.isFinal) saveSoon.flush();
  });

  function connect() {
    connection ??= keepConnected(base, {
      groupId,
      replica,
      events,
      refused,
      refetch: refresh,
    });
  }

  function disconnect() {
    connection?.stop();
    connection = undefined;
  }

  function refused(failure: Failure) {
    if (NO_SEAT.includes(failure.code)) {
      disconnect();
      replica.clear(failure);
      void cache.remove();
    } else if (!store.getState().group) {
      store.setState({ failure });
      if (!isPassing(failure)) disconnect();
    }
  }

  /** Turns a call that answers with the room into an action that shows the answer. */
  function action<Args extends unknown[]>(call: (...args: Args) => Promise<Result<RoomSnapshot>>) {
    return async (...args: Args) => {
      const accept = replica.expectSnapshot();
      const result = await call(...args);
      if (result.ok) accept(result.value);
      else refused(result.failure);
      return result;
    };
  }
  const refresh = action(api.snapshot);

  function showReactions(rows: ReactionRow[] = []) {
    const { seat: ownSeat, blocked } = store.getState();
    // One's own reaction was shown at the tap, unless that was on another device.
    const unwanted = sinceLastReactionMs() < ECHO_WITHIN_MS ? [...blocked, ownSeat] : blocked;
    for (const [seat, emojiIndex] of rows) {
      const emoji = EMOJI[emojiIndex];
      if (emoji && !unwanted.includes(seat)) reactions.emit({ seat, emoji });
    }
  }

  const events: ServerEvents = {
    board(rows, waitingReactions) {
      replica.applyRows(rows);
      showReactions(waitingReactions);
    },
    reaction: showReactions,
    members: ({ revision, members }) => replica.applyMembers(revision, members),
    presence: present => store.setState({ present }),
    group: ({ revision, group }) => replica.applyGroup(revision, group),
    closed({ revision, group }) {
      replica.applyGroup(revision, group);
      connection?.resync();
    },
    mine: replica.applyOwnScore,
    removed: refused,
    stale: () => connection?.resync(),
    catalogue: refreshCatalogue,
  };

  async function askToScore(score: ScoreEvent): Promise<Result<Omit<OwnScore, 'entryId'>>> {
    const answer = await connection?.link()?.sendScore(score);
    if (!answer || ('code' in answer && needsSignIn(answer))) return api.score(score);
    return 'code' in answer ? { ok: false, failure: answer } : { ok: true, value: answer };
  }

  /** Sends `score` by socket, or by HTTP if the socket does not acknowledge it in time. */
  async function sendScore(score: ScoreEvent) {
    await restored;
    const result = await askToScore(score);
    if (result.ok) {
      replica.applyOwnScore({ ...result.value, entryId: score.entryId });
      await save();
    } else {
      refused(result.failure);
    }
    return result;
  }

  /** Sends the host's pending scores first, because the server rejects them once it has closed. */
  async function closeGroup(): Promise<Result<RoomSnapshot>> {
    for (const result of await Promise.all(getPendingScores().map(sendScore))) {
      if (!result.ok && isPassing(result.failure)) return result;
    }
    return api.close();
  }

  return {
    id: groupId,
    store,
    onReaction: reactions.subscribe,

    /** Keeps the room live until the returned function is called. Screens share one connection. */
    enter() {
      visitors += 1;
      connect();
      return () => {
        visitors -= 1;
        if (visitors === 0) disconnect();
      };
    },

    /** Takes the snapshot that creating or joining answered with. */
    accept(snapshot: RoomSnapshot) {
      if (!connection || !store.getState().group) replica.expectSnapshot()(snapshot);
      if (visitors > 0) connect();
    },

    sendScore,

    react(emoji: Emoji, entryId?: string): 'sent' | 'too_soon' | 'offline' | 'closed' {
      const { group, seat } = store.getState();
      if (group?.state === 'closed') return 'closed';
      if (sinceLastReactionMs() < REACTION_INTERVAL_MS) return 'too_soon';
      if (!connection?.link()?.sendReaction({ groupId, emoji, entryId })) return 'offline';
      lastReactionAt = base.device.now();
      reactions.emit({ seat, emoji });
      return 'sent';
    },

    refresh,
    update: action(api.update),
    replaceCode: action(api.replaceCode),
    close: action(closeGroup),
    reveal: action(api.reveal),
    setResultLink: action(api.setResultLink),
    rename: action(api.rename),
    removeMember: action(api.removeMember),
    setBlocked: action(api.setBlocked),
    report: api.report,

    async leave() {
      const result = await api.leave();
      refused(result.ok ? { code: 'not_member' } : result.failure);
      return result;
    },

    stop() {
      disconnect();
      stopSaving();
      saveSoon.cancel();
    },
  };
}

export type Room = ReturnType<typeof createRoom>;
