import type { Catalogue } from '../../domain/catalogue/catalogue';
import { randomToken } from '../auth/secrets';
import type { Queryable } from '../db/pool';
import { SCORES_BY_ENTRY, toBallots, type EntryScores } from './ballots';
import type { Change } from './changes';
import { requireClosed, requireHost } from './state';

/** Turning the link on again keeps its address. One that was revoked never comes back. */
export function setResultLink(userId: string, isOn: boolean): Change {
  return async (db, state) => {
    requireHost(state, userId);
    requireClosed(state);
    if (isOn === (state.group.resultToken !== null)) return false;
    const token = isOn ? randomToken() : null;
    await db.query('UPDATE groups SET result_token = $2 WHERE id = $1', [state.group.id, token]);
  };
}

interface ResultRow {
  showId: string;
  title: string | null;
  closedAt: Date;
  scores: EntryScores[];
}

export async function findPublicResult(db: Queryable, catalogue: Catalogue, token: string) {
  const { rows } = await db.query<ResultRow>(
    `SELECT show_id AS "showId", title, closed_at AS "closedAt", ${SCORES_BY_ENTRY} AS scores
     FROM groups g WHERE result_token = $1`,
    [token],
  );
  if (!rows[0]) return undefined;
  const { scores, ...group } = rows[0];
  return { ...group, ballots: toBallots(catalogue, scores) };
}
