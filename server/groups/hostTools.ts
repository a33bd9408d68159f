import type { Entry } from '../../domain/catalogue/schemas';
import type { GroupChange } from '../../domain/groups/schemas';
import { Refusal } from '../../domain/refusals';
import type { Change } from './changes';
import { unusedCode } from './codes';
import { requireClosed, requireHost, requireOpen } from './state';

/** `onStage` is the entry that `update` names, if there is such an entry. */
export function updateGroup(userId: string, update: GroupChange, onStage?: Entry): Change {
  return async (db, state) => {
    requireHost(state, userId);
    requireOpen(state);
    const { id, showId, locked, onStageEntryId } = { ...state.group, ...update };
    if (update.onStageEntryId && onStage?.showId !== showId) throw new Refusal('entry_unknown');
    await db.query('UPDATE groups SET locked = $2, on_stage_entry_id = $3 WHERE id = $1', [
      id,
      locked,
      onStageEntryId,
    ]);
  };
}

export function replaceCode(userId: string): Change {
  return async (db, state) => {
    requireHost(state, userId);
    requireOpen(state);
    const code = await unusedCode(db);
    await db.query('UPDATE groups SET code = $2 WHERE id = $1', [state.group.id, code]);
  };
}

/** The step only increases, so a delayed request cannot undo a later one. */
export function setRevealStep(userId: string, step: number): Change {
  return async (db, state) => {
    requireHost(state, userId);
    requireClosed(state);
    if (step <= state.group.revealStep) return false;
    await db.query('UPDATE groups SET reveal_step = $2 WHERE id = $1', [state.group.id, step]);
  };
}
