import * as z from 'zod';
import { editTimeSchema } from '../edits';
import { scoreValueSchema } from '../scoring';
import { lineSchema, visibleCharacters } from '../text';

export const MAX_SCORECARD_TITLE_LENGTH = 60;
export const MAX_NOTE_LENGTH = 200;
export const MAX_SCORECARDS = 2000;

/** More than twice the longest line-up. */
const MAX_SCORES = 100;
/** Room for a note made of the longest emoji. */
const MAX_NOTE_UNITS = MAX_NOTE_LENGTH * 16;

export const scorecardTitleSchema = lineSchema(MAX_SCORECARD_TITLE_LENGTH);

/** Keeps line breaks. Other control characters and halves of emoji, which pasting can bring, go. */
function tidyNote(text: string): string {
  const lines = text.split(/\r\n?|\n/).map(line => line.replace(/[\p{Cc}\p{Cs}]/gu, ' '));
  return lines.join('\n').trim();
}

export const noteSchema = z
  .string()
  .max(MAX_NOTE_UNITS, { abort: true })
  .overwrite(tidyNote)
  .refine(
    note => note.length <= MAX_NOTE_LENGTH || visibleCharacters(note).length <= MAX_NOTE_LENGTH,
    `must be at most ${MAX_NOTE_LENGTH} characters`,
  );

/** An entry can have a note and no score yet. */
const scoreSchema = z.object({ value: scoreValueSchema.nullable(), note: noteSchema.default('') });

export const scorecardContentSchema = z.object({
  showId: z.uuid().toLowerCase(),
  /** Null until it is renamed, so that it is named after its show in any language. */
  title: scorecardTitleSchema.nullable(),
  createdAt: editTimeSchema,
  updatedAt: editTimeSchema,
  /** By entry id. */
  scores: z
    .record(z.uuid().toLowerCase(), scoreSchema)
    .refine(scores => Object.keys(scores).length <= MAX_SCORES, `must be at most ${MAX_SCORES}`),
});

export const scorecardIdSchema = z.uuid();
export const scorecardSchema = scorecardContentSchema.extend({ id: scorecardIdSchema });

/** What happened to an account's scorecards after some revision, a page at a time. */
export const scorecardChangesSchema = z.object({
  scorecards: z.array(scorecardSchema),
  deletedIds: z.array(scorecardIdSchema),
  /** The `since` of the next call. */
  revision: z.int(),
  hasMore: z.boolean(),
});

export type Score = z.infer<typeof scoreSchema>;
export type Scorecard = z.infer<typeof scorecardSchema>;
export type ScorecardChanges = z.infer<typeof scorecardChangesSchema>;
