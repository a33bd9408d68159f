import { useEffect, useState } from 'react';
import type { Group } from '../../../domain/groups/schemas';
import {
  advanceReveal,
  countRevealSteps,
  getRevealMode,
  INITIAL_REVEAL_STATE,
  listRevealSlots,
  REPLAY_REVEAL_STATE,
  syncWithHost,
} from '../../../domain/results/reveal';
import { SECOND_MS } from '../../../domain/time';
import type { ResultRow } from '../../types/results';
import { useIsHost } from '../groups/hooks';
import { useServices } from '../hooks';
import { useRoomState } from '../room/hooks';
import type { RoomState } from '../room/replica';
import type { Room } from '../room/room';

const RETRY_INTERVAL_MS = 2 * SECOND_MS;

function isHostPresent({ connection, members, present }: RoomState): boolean {
  const host = members.find(member => member.isHost);
  return connection === 'live' && host !== undefined && present.includes(host.seat);
}

/** Sends `pendingStep` to the server, and retries for as long as it is not null. */
function usePublishStep(room: Room, pendingStep: number | null) {
  useEffect(() => {
    if (pendingStep === null) return;
    const sendStep = () => void room.reveal(pendingStep);
    sendStep();
    const timer = setInterval(sendStep, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [room, pendingStep]);
}

/** The reveal's state on this client. The host's steps apply locally first, then reach the room. */
export function useReveal(room: Room, group: Group, ranking: readonly ResultRow[]) {
  const { reveals } = useServices();
  const context = {
    stepCount: countRevealSteps(ranking.length),
    hostStep: group.revealStep,
    isHost: useIsHost(room),
    isHostPresent: useRoomState(room, isHostPresent),
  };
  const [storedState, setState] = useState(INITIAL_REVEAL_STATE);
  const state = syncWithHost(storedState, context);
  if (state !== storedState) setState(state);

  const isAttached = state.sync === 'attached';
  const hasPendingStep = context.isHost && isAttached && state.step > context.hostStep;
  usePublishStep(room, hasPendingStep ? state.step : null);

  const nextPlace = Math.max(context.stepCount - state.step, 0);
  const isFinished = nextPlace === 0;
  useEffect(() => {
    if (isFinished) reveals.markSeen(room.id);
  }, [isFinished, reveals, room]);

  const slots = listRevealSlots(ranking, state.step);
  const mode = getRevealMode(state, context);
  return {
    slots,
    currentRow: slots.find(slot => slot.row)?.row ?? null,
    nextPlace,
    isFinished,
    mode,
    isHostDisconnected: isAttached && mode === 'local' && !isFinished,
    showNextPlace: () => setState(advanceReveal(state, context)),
    startReplay: () => setState(REPLAY_REVEAL_STATE),
  };
}

export type Reveal = ReturnType<typeof useReveal>;
