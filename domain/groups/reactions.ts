import { SECOND_MS } from '../time';

export const EMOJI = ['😍', '🔥', '👏', '😂', '😱', '😭', '😴', '💃'] as const;
export type Emoji = (typeof EMOJI)[number];

export const REACTION_INTERVAL_MS = SECOND_MS;

/** Reactions sent a second apart can arrive closer together, so the server allows this much. */
export const REACTION_JITTER_MS = 100;
