import isEqual from 'lodash/isEqual.js';
import { HIDDEN_SCORE } from '../../../domain/board';
import type { Catalogue } from '../../../domain/catalogue/catalogue';
import { CLEARED_SCORE, type ReactionRow, type ScoreRow } from '../../../domain/groups/events';
import { hidesScores, publicMembers, whyNoSeat, type GroupState } from '../state';
import type { FrameScheduler } from './frames';
import type { ChangedScore, News } from './news';
import { trackRevisions } from './revisions';
import type { MemberSocket, SocketServer } from './sockets';

export interface RoomParts {
  io: SocketServer;
  catalogue: () => Catalogue;
  frameScheduler: FrameScheduler;
  /** Takes a socket out of its room. */
  leave(socket: MemberSocket): void;
}

/** The rows of a hidden board as one seat, or a seat that is not among them, may see them. */
function hideRows(rows: ScoreRow[], ownSeat?: number): ScoreRow[] {
  return rows.map(([seat, key, value, revision]) => {
    const isShown = seat === ownSeat || value === CLEARED_SCORE;
    return [seat, key, isShown ? value : HIDDEN_SCORE, revision];
  });
}

/** Whether someone both joined and left between two states, so that no member list showed them. */
function hadPasserBy(before: GroupState, after: GroupState): boolean {
  const newcomers = after.members.filter(member => member.seat > before.lastSeat);
  return newcomers.length < after.lastSeat - before.lastSeat;
}

/** The sockets that one process has in a group. It turns news into the events that each may get. */
export function createRoom(
  { io, catalogue, frameScheduler, leave }: RoomParts,
  initial: GroupState,
) {
  const groupId = initial.group.id;
  const seats = new Map<MemberSocket, number>();
  const everyone = io.local.to(groupId);
  const revisions = trackRevisions(initial.revision);
  const frames = frameScheduler.createBuffer(sendFrame);
  let state = initial;

  function sendHiddenFrame(rows: ScoreRow[], reactions: ReactionRow[]) {
    const scorers = [...seats].filter(([, seat]) => rows.some(([scorer]) => scorer === seat));
    everyone.except(scorers.map(([socket]) => socket.id)).emit('board', hideRows(rows), reactions);
    for (const [socket, seat] of scorers) socket.emit('board', hideRows(rows, seat), reactions);
  }

  function sendFrame(rows: ScoreRow[], reactions: ReactionRow[]) {
    if (rows.length === 0) everyone.emit('reaction', reactions);
    else if (hidesScores(state.group)) sendHiddenFrame(rows, reactions);
    else everyone.emit('board', rows, reactions);
  }

  function tellOtherDevices({ seat, socketId, entryId, value, updatedAt }: ChangedScore) {
    for (const [socket, itsSeat] of seats) {
      if (itsSeat === seat && socket.id !== socketId) {
        socket.emit('mine', { entryId, value, updatedAt });
      }
    }
  }

  /** Returns false if an entry is not yet in this process's catalogue. The audit then retries. */
  function broadcastScores(scores: ChangedScore[], revision: number, ageMs = 0): boolean {
    const rows: ScoreRow[] = [];
    for (const score of scores) {
      const key = catalogue().entry(score.entryId)?.key;
      if (!key) return false;
      rows.push([score.seat, key, score.value ?? CLEARED_SCORE, revision]);
    }
    scores.forEach(tellOtherDevices);
    frames.addRows(rows, ageMs);
    return true;
  }

  function showState(next: GroupState) {
    const before = state;
    if (next.revision <= before.revision) return;
    frames.flushPending();
    state = next;

    for (const [socket, seat] of seats) {
      if (next.members.some(member => member.seat === seat)) continue;
      socket.emit('removed', whyNoSeat(next, socket.data.userId).body);
      leave(socket);
    }

    const { revision, group } = next;
    const members = publicMembers(next);
    if (!isEqual(next.members, before.members)) everyone.emit('members', { revision, members });
    if (group.state !== before.group.state) everyone.emit('closed', { revision, group });
    else if (!isEqual(group, before.group)) everyone.emit('group', { revision, group });
    if (hadPasserBy(before, next)) everyone.emit('stale');
  }

  return {
    groupId,
    seats,
    everyone,
    state: () => state,
    completeUpTo: revisions.completeUpTo,
    frames,
    showState,

    hear(news: News) {
      if (news.kind === 'scores') {
        if (broadcastScores(news.scores, news.revision, news.ageMs)) revisions.heard(news.revision);
      } else if (news.kind === 'state') {
        showState(news.state);
        revisions.heard(news.state.revision);
      } else if (state.group.state === 'open') {
        frames.addReaction(news.reaction);
      }
    },

    /** Takes the group as the database has it, with every score that changed since `completeUpTo`. */
    catchUp(current: GroupState, scores: ChangedScore[]) {
      if (current.revision <= revisions.completeUpTo()) return;
      // `current` is applied first, so that a removed member does not receive `scores`.
      showState(current);
      if (broadcastScores(scores, current.revision)) revisions.heardAllUpTo(current.revision);
    },
  };
}

export type Room = ReturnType<typeof createRoom>;
