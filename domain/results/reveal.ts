import { REVEAL_PLACES } from '../groups/schemas';

/** One client's state in the reveal. */
export interface RevealState {
  /** The number of places shown. */
  step: number;
  /** `attached` tracks the host's step. `detached` never does again. */
  sync: 'pending' | 'attached' | 'detached';
}

export interface RevealContext {
  stepCount: number;
  hostStep: number;
  isHost: boolean;
  /** Also false while this client is disconnected. */
  isHostPresent: boolean;
}

export type RevealMode = 'leader' | 'follower' | 'local';

export const INITIAL_REVEAL_STATE: RevealState = { step: 0, sync: 'pending' };
export const REPLAY_REVEAL_STATE: RevealState = { step: 0, sync: 'detached' };

export function countRevealSteps(rankedCount: number): number {
  return Math.min(rankedCount, REVEAL_PLACES);
}

export function getRevealMode(state: RevealState, context: RevealContext): RevealMode {
  if (state.sync === 'detached' || context.hostStep >= context.stepCount) return 'local';
  if (context.isHost) return 'leader';
  return context.isHostPresent ? 'follower' : 'local';
}

/**
 * Moves `state` up to the host's step, or returns the same object. A client attaches only to an
 * unfinished reveal, so one that opens it afterwards starts at step 0 and not at the winner.
 */
export function syncWithHost(state: RevealState, context: RevealContext): RevealState {
  const { stepCount, hostStep, isHostPresent } = context;
  const canAttach = state.sync === 'pending' && isHostPresent && hostStep < stepCount;
  const isBehindHost = state.sync === 'attached' && hostStep > state.step;
  if (!canAttach && !isBehindHost) return state;
  return { step: Math.max(state.step, hostStep), sync: 'attached' };
}

/** Shows one more place. Any client but the leader detaches from the host by doing so. */
export function advanceReveal(state: RevealState, context: RevealContext): RevealState {
  return {
    step: Math.min(state.step + 1, context.stepCount),
    sync: getRevealMode(state, context) === 'leader' ? 'attached' : 'detached',
  };
}

export interface RevealSlot<Row> {
  place: number;
  /** Null before its step, so that no component can render it early. */
  row: Row | null;
}

/** Returns one slot for each place of the reveal, first place first. */
export function listRevealSlots<Row>(ranking: readonly Row[], step: number): RevealSlot<Row>[] {
  const stepCount = countRevealSteps(ranking.length);
  return ranking
    .slice(0, stepCount)
    .map((row, index) => ({ place: index + 1, row: index >= stepCount - step ? row : null }));
}
