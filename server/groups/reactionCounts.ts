import chunk from 'lodash/chunk.js';
import type { Emoji } from '../../domain/groups/reactions';
import { SECOND_MS } from '../../domain/time';
import { publish } from '../cluster/events';
import type { ServerContext } from '../context';
import { isDatabaseFault } from '../db/faults';

declare module '../cluster/events' {
  interface ServerEvents {
    /** Reactions from just before a group closed were counted just after. */
    countedLate: { groupId: string };
  }
}

/** A process that is killed loses the counts of at most this long. */
const SAVE_EVERY_MS = 20 * SECOND_MS;
const GROUPS_PER_STATEMENT = 200;

interface Tally {
  groupId: string;
  entryId: string;
  emoji: Emoji;
  count: number;
}

// In key order, so that two processes cannot wait for each other.
const ADD_COUNTS = `
  WITH added AS (
    INSERT INTO group_reaction_counts AS c (group_id, entry_id, emoji, count)
    SELECT * FROM json_to_recordset($1) AS t ("groupId" uuid, "entryId" uuid, emoji text, count int)
    ORDER BY 1, 2, emoji COLLATE "C"
    ON CONFLICT (group_id, entry_id, emoji) DO UPDATE SET count = c.count + excluded.count
  )
  SELECT id AS "groupId" FROM groups WHERE id = ANY($2) AND closed_at IS NOT NULL`;

/** Counts reactions by entry and emoji. Who sent them, and when, is never stored. */
export function createReactionCounts({ pool, log }: ServerContext) {
  const unsaved = new Map<string, Map<string, Tally>>();

  function add(tally: Tally) {
    const ofGroup = unsaved.get(tally.groupId) ?? new Map<string, Tally>();
    unsaved.set(tally.groupId, ofGroup);
    const key = tally.entryId + tally.emoji;
    const known = ofGroup.get(key);
    if (known) known.count += tally.count;
    else ofGroup.set(key, tally);
  }

  async function save(groupIds: string[]) {
    const tallies = groupIds.flatMap(groupId => [...(unsaved.get(groupId)?.values() ?? [])]);
    if (tallies.length === 0) return;
    for (const groupId of groupIds) unsaved.delete(groupId);

    let isSaved = false;
    try {
      const values = [JSON.stringify(tallies), groupIds];
      const closed = await pool.query<{ groupId: string }>(ADD_COUNTS, values);
      isSaved = true;
      for (const group of closed.rows) await publish(pool, 'countedLate', group);
    } catch (error) {
      log.warn({ err: error }, 'could not save reaction counts');
      if (!isSaved && isDatabaseFault(error)) tallies.forEach(add);
    }
  }

  async function saveAll() {
    for (const groupIds of chunk([...unsaved.keys()], GROUPS_PER_STATEMENT)) await save(groupIds);
  }

  let saving = Promise.resolve();
  const timer = setInterval(() => {
    saving = saving.then(saveAll);
  }, SAVE_EVERY_MS);

  return {
    add,
    saveGroup: (groupId: string) => saving.then(() => save([groupId])),
    close() {
      clearInterval(timer);
      return saving.then(saveAll);
    },
  };
}
