import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import pickBy from 'lodash/pickBy';
import { createStore } from 'zustand/vanilla';
import type { Ballots } from '../../../domain/board';
import { CLEARED_SCORE, type ScoreRow } from '../../../domain/groups/events';
import type { Group, Member, OwnScore, RoomSnapshot } from '../../../domain/groups/schemas';
import type { Failure } from '../../types/failure';

export interface RoomState extends Omit<RoomSnapshot, 'revision' | 'group' | 'ballots' | 'mine'> {
  /** Null until the room has been read from the device or the server. */
  group: Group | null;
  /** As the server has them: scores that are still waiting are not here. */
  ballots: Ballots;
  /** One's own confirmed scores, by entry id. */
  mine: Readonly<Record<string, OwnScore>>;
  /** The ballots are the closed group's last word, with nothing hidden. */
  isFinal: boolean;
  connection: 'connecting' | 'live' | 'reconnecting';
  /** Why there is no group to show. */
  failure: Failure | null;
}

const EMPTY: RoomState = {
  group: null,
  seat: 0,
  members: [],
  present: [],
  blocked: [],
  ballots: {},
  mine: {},
  reactionCounts: [],
  isFinal: false,
  connection: 'connecting',
  failure: null,
};

const NO_REVISIONS = { snapshot: -1, group: -1, members: -1 };

function withRows(ballots: Ballots, rows: Iterable<ScoreRow>): Ballots {
  const next = { ...ballots };
  for (const [seat, key, value] of rows) {
    next[seat] = pickBy({ ...next[seat], [key]: value }, score => score !== CLEARED_SCORE);
  }
  return next;
}

/**
 * This device's copy of a room. Snapshots and events come by two routes and in any order, so each
 * part keeps the version with the highest revision.
 */
export function createReplica() {
  const store = createStore(() => EMPTY);
  let revisions = { ...NO_REVISIONS };
  const rowsSinceSnapshot = new Map<string, ScoreRow>();
  const vacatedSeats = new Set<number>();
  let changeCount = 0;

  /** A part that has not changed keeps its identity, so that a refetch re-renders nothing. */
  function update(parts: Partial<RoomState>) {
    changeCount += 1;
    const state = store.getState();
    store.setState(pickBy(parts, (part, name) => !isEqual(part, state[name as keyof RoomState])));
  }

  function seated(ballots: Ballots): Ballots {
    return pickBy(ballots, (_, seat) => !vacatedSeats.has(Number(seat)));
  }

  function forgetRevisions() {
    revisions = { ...NO_REVISIONS };
    rowsSinceSnapshot.clear();
    vacatedSeats.clear();
  }

  function newerGroup(revision: number, group: Group) {
    if (revision < revisions.group) return {};
    revisions.group = revision;
    return { group };
  }

  function newerMembers(revision: number, members: Member[]) {
    if (revision < revisions.members) return {};
    revisions.members = revision;
    return { members };
  }

  function withOwnScores(scores: OwnScore[]) {
    const { mine } = store.getState();
    const newer = scores.filter(score => score.updatedAt >= (mine[score.entryId]?.updatedAt ?? 0));
    return { ...mine, ...keyBy(newer, 'entryId') };
  }

  function applySnapshot(snapshot: RoomSnapshot, replacesAll: boolean) {
    const { revision, group, members, ballots, mine, ...rest } = snapshot;
    const isFinal = group.state === 'closed';
    if (replacesAll) forgetRevisions();
    if (revision < revisions.snapshot) return;
    revisions.snapshot = revision;
    for (const [cell, row] of rowsSinceSnapshot) {
      if (row[3] <= revision) rowsSinceSnapshot.delete(cell);
    }
    update({
      ...rest,
      ...newerGroup(revision, group),
      ...newerMembers(revision, members),
      ballots: isFinal ? ballots : seated(withRows(ballots, rowsSinceSnapshot.values())),
      mine: replacesAll ? keyBy(mine, 'entryId') : withOwnScores(mine),
      isFinal,
      failure: null,
    });
  }

  return {
    store,

    /**
     * Call before asking for a snapshot, and hand the answer to the result. If nothing else arrived
     * meanwhile it replaces everything, even where a restored backup took the revision back.
     */
    expectSnapshot() {
      const askedAt = changeCount;
      return (snapshot: RoomSnapshot) => applySnapshot(snapshot, askedAt === changeCount);
    },

    applyRows(rows: ScoreRow[]) {
      const fresh = rows.filter(row => {
        const [seat, key, , revision] = row;
        const cell = `${seat}/${key}`;
        if (revision <= (rowsSinceSnapshot.get(cell)?.[3] ?? revisions.snapshot)) return false;
        rowsSinceSnapshot.set(cell, row);
        return true;
      });
      if (fresh.length > 0) update({ ballots: seated(withRows(store.getState().ballots, fresh)) });
    },

    applyMembers(revision: number, members: Member[]) {
      if (revision < revisions.members) return;
      const state = store.getState();
      // Scores leave an open group with their member, but a closed group's result stands.
      if (state.group?.state === 'open') {
        for (const { seat } of state.members) {
          if (!members.some(member => member.seat === seat)) vacatedSeats.add(seat);
        }
      }
      update({
        ...newerMembers(revision, members),
        ballots: state.isFinal ? state.ballots : seated(state.ballots),
      });
    },

    applyGroup: (revision: number, group: Group) => update(newerGroup(revision, group)),
    applyOwnScore: (score: OwnScore) => update({ mine: withOwnScores([score]) }),

    clear(failure: Failure) {
      forgetRevisions();
      update({ ...EMPTY, failure });
    },

    /** What to keep on the device. Null while a closed group's ballots are not yet final. */
    toSnapshot(): RoomSnapshot | null {
      const { group, seat, members, blocked, ballots, mine, reactionCounts, isFinal } =
        store.getState();
      if (!group || (group.state === 'closed' && !isFinal)) return null;
      return {
        // A stored copy gives way to anything the server says.
        revision: NO_REVISIONS.snapshot,
        group,
        seat,
        members,
        present: [],
        blocked,
        ballots,
        mine: Object.values(mine),
        reactionCounts,
      };
    },
  };
}

export type Replica = ReturnType<typeof createReplica>;
