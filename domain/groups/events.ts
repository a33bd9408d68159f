import * as z from 'zod';
import type { EntryKey } from '../catalogue/schemas';
import type { RefusalBody } from '../refusals';
import { EMOJI } from './reactions';
import {
  idSchema,
  ownScoreSchema,
  type Group,
  type Member,
  type OwnScore,
  type RoomSnapshot,
} from './schemas';

// A socket is in one room at a time, so what the server sends names no group.

export const joinEventSchema = z.object({ groupId: idSchema });
export const scoreEventSchema = ownScoreSchema.extend({ groupId: idSchema });
export const reactionEventSchema = z.object({
  groupId: idSchema,
  emoji: z.enum(EMOJI),
  entryId: idSchema.optional(),
});

export type ScoreEvent = z.infer<typeof scoreEventSchema>;
export type ReactionEvent = z.infer<typeof reactionEventSchema>;

/** A refusal is the answer that has a `code`. */
type Ack<T> = (answer: T | RefusalBody) => void;

export const CLEARED_SCORE = 0;

/**
 * One changed score: 1-12, `CLEARED_SCORE` or `HIDDEN_SCORE`. The highest revision of a row
 * stands, so rows may arrive twice or out of order.
 */
export type ScoreRow = [seat: number, entryKey: EntryKey, value: number, revision: number];
export type ReactionRow = [seat: number, emojiIndex: number];

/** A client refreshes its catalogue when `catalogueVersion` differs from that of its last join. */
export type JoinResponse = RoomSnapshot & { catalogueVersion?: number };

export interface ClientEvents {
  join: (event: z.infer<typeof joinEventSchema>, ack: Ack<JoinResponse>) => void;
  /** Answered after the commit, with the score that stands: a newer one, if this was stale. */
  score: (event: ScoreEvent, ack: Ack<Omit<OwnScore, 'entryId'>>) => void;
  reaction: (event: ReactionEvent, ack?: Ack<null>) => void;
  /** Asks a quiet connection for a sign of life. */
  pulse: (ack: () => void) => void;
}

export interface ServerEvents {
  /** Changed scores, with any reactions that were waiting. */
  board: (rows: ScoreRow[], reactions?: ReactionRow[]) => void;
  reaction: (reactions: ReactionRow[]) => void;
  members: (update: { revision: number; members: Member[] }) => void;
  /** The seats that have the room open. */
  presence: (seats: number[]) => void;
  group: (update: { revision: number; group: Group }) => void;
  /** The client then fetches the final snapshot. */
  closed: (update: { revision: number; group: Group }) => void;
  /** A score that this member gave on another device. */
  mine: (score: OwnScore) => void;
  /** This member no longer has a seat. */
  removed: (refusal: RefusalBody) => void;
  /** Something may have been missed: the client fetches the snapshot again. */
  stale: () => void;
  catalogue: () => void;
}
