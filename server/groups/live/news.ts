import type { ReactionRow } from '../../../domain/groups/events';
import type { OwnScore } from '../../../domain/groups/schemas';
import type { GroupState } from '../state';

export interface ChangedScore extends OwnScore {
  seat: number;
  /** The socket that sent it, which learns of it from its acknowledgement. */
  socketId?: string;
}

/** What a process tells a group's rooms, on every process. Changes are told after their commit. */
export type News = { groupId: string } & (
  | { kind: 'state'; state: GroupState }
  /** `ageMs` is the time from the arrival of the oldest score to the commit. */
  | { kind: 'scores'; revision: number; scores: ChangedScore[]; ageMs: number }
  | { kind: 'reaction'; reaction: ReactionRow }
);

export type Announce = (news: News) => void;
