import * as z from 'zod';
import { editTimeSchema } from '../edits';
import { scoreValueSchema } from '../scoring';
import { displayNameSchema, lineSchema } from '../text';
import { groupCodeSchema } from './code';

export const MAX_MEMBERS = 50;
export const MAX_GROUP_TITLE_LENGTH = 40;
export const IDLE_HOURS_BEFORE_CLOSING = 48;

/** In lower case, as PostgreSQL spells it, so that ids can be compared as text. */
export const idSchema = z.uuid().toLowerCase();

export const groupTitleSchema = lineSchema(MAX_GROUP_TITLE_LENGTH);

/** A member's number within a group, from 1 and never reused. Others never learn a user's id. */
export const seatSchema = z.int32().min(1);

const groupSchema = z.object({
  id: idSchema,
  code: z.string(),
  showId: idSchema,
  title: z.string().nullable(),
  hiddenBoard: z.boolean(),
  locked: z.boolean(),
  onStageEntryId: idSchema.nullable(),
  state: z.enum(['open', 'closed']),
  createdAt: z.iso.datetime(),
  closedAt: z.iso.datetime().nullable(),
  closedReason: z.enum(['host', 'idle', 'host_deleted']).nullable(),
  /** How many places of the countdown the host has revealed. */
  revealStep: z.int(),
  /** The secret in the public address `/results/<token>`, while the host keeps one. */
  resultToken: z.string().nullable(),
});
export type Group = z.infer<typeof groupSchema>;

const memberSchema = z.object({ seat: seatSchema, displayName: z.string(), isHost: z.boolean() });
export type Member = z.infer<typeof memberSchema>;

/** A null value clears the score. */
export const scoreEditSchema = z.object({
  value: scoreValueSchema.nullable(),
  updatedAt: editTimeSchema,
});

/** The version of one's own score that stands on the server. */
export const ownScoreSchema = scoreEditSchema.extend({ entryId: idSchema });
export type OwnScore = z.infer<typeof ownScoreSchema>;

/** All that one member may know of a group, read at one moment. */
export const roomSnapshotSchema = z.object({
  /** Rises with every committed change to the group, its members or its scores. */
  revision: z.int(),
  group: groupSchema,
  seat: seatSchema,
  members: z.array(memberSchema),
  present: z.array(seatSchema),
  blocked: z.array(seatSchema),
  /** By seat, then entry key. In a closed group, a seat with no member is someone who has gone. */
  ballots: z.record(z.string(), z.record(z.string(), z.number())),
  /** One's own scores with their edit times, cleared ones included. */
  mine: z.array(ownScoreSchema),
  /** Empty until the group closes. */
  reactionCounts: z.array(z.object({ entryKey: z.string(), emoji: z.string(), count: z.int() })),
});
export type RoomSnapshot = z.infer<typeof roomSnapshotSchema>;

const groupSummarySchema = groupSchema
  .pick({ id: true, showId: true, title: true, state: true, createdAt: true, closedAt: true })
  .extend({ isHost: z.boolean(), memberCount: z.int() });
export type GroupSummary = z.infer<typeof groupSummarySchema>;
export const groupListSchema = z.object({ groups: z.array(groupSummarySchema) });

export const newGroupSchema = z.object({
  /** Chosen by the app, so that trying again after a lost reply finds the same group. */
  id: idSchema,
  showId: idSchema,
  displayName: displayNameSchema,
  title: groupTitleSchema.nullable(),
  hiddenBoard: z.boolean(),
});
export type NewGroup = z.infer<typeof newGroupSchema>;

export const invitationSchema = z.object({
  title: z.string().nullable(),
  showId: idSchema,
  hostName: z.string().nullable(),
  memberCount: z.int(),
  hiddenBoard: z.boolean(),
  /** Set when the caller already has a seat, whatever the group's state. */
  groupId: idSchema.nullable(),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const memberNameSchema = z.object({ displayName: displayNameSchema });
export const joinRequestSchema = memberNameSchema.extend({ code: groupCodeSchema });

export const groupChangeSchema = z
  .object({ locked: z.boolean(), onStageEntryId: idSchema.nullable() })
  .partial();
export type GroupChange = z.infer<typeof groupChangeSchema>;

export const REVEAL_PLACES = 10;
export const revealSchema = z.object({ step: z.int().min(0).max(REVEAL_PLACES) });

export const REPORT_REASONS = ['name', 'title', 'behaviour'] as const;
export const reportSchema = z.object({ reason: z.enum(REPORT_REASONS) });
export type ReportReason = z.infer<typeof reportSchema>['reason'];
