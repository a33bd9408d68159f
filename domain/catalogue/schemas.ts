import * as z from 'zod';
import { languageSchema } from '../languages';

export const SHOW_KINDS = ['semi1', 'semi2', 'final'] as const;
export const ENTRY_STATUSES = ['competing', 'disqualified', 'withdrawn'] as const;
export const VIDEO_KINDS = ['performance', 'music', 'preselection'] as const;

export type ShowKind = (typeof SHOW_KINDS)[number];
export type VideoKind = (typeof VIDEO_KINDS)[number];

/** The player puts the id into a script unescaped, so nothing else may pass. */
export const YOUTUBE_ID = /^[\w-]{11}$/;

const photoSchema = z.object({
  /** A path on the server, such as `/media/1f3a.webp`. */
  url: z.string(),
  author: z.string(),
  licence: z.string(),
  source: z.string(),
});

const contestSchema = z.object({
  id: z.string(),
  year: z.int(),
  hostCity: z.string(),
  hostCountryCode: z.string(),
  venue: z.string(),
  cancelled: z.boolean(),
  photo: photoSchema.nullable(),
});

const showSchema = z.object({
  id: z.string(),
  year: z.int(),
  kind: z.enum(SHOW_KINDS),
  /** `YYYY-MM-DD`, the same day in every time zone. */
  date: z.string(),
});

const nationSchema = z.object({
  code: z.string(),
  names: z.partialRecord(languageSchema, z.string()),
});

const artistSchema = z.object({
  id: z.string(),
  name: z.string(),
  musicbrainzId: z.string().nullable(),
  photo: photoSchema.nullable(),
});

/** A song is a nation's entry for a year, in however many shows. Only 1956 had a second song. */
const songFields = { year: z.int(), nationCode: z.string(), songNumber: z.int() };

const entryRowSchema = z.object({
  id: z.string(),
  showId: z.string(),
  ...songFields,
  artistId: z.string(),
  /** As billed that year, which may differ from the artist's own name. */
  artistName: z.string(),
  song: z.string(),
  runningOrder: z.int().nullable(),
  place: z.int().nullable(),
  points: z.int().nullable(),
  status: z.enum(ENTRY_STATUSES),
});

const videoSchema = z.object({
  id: z.string(),
  ...songFields,
  kind: z.enum(VIDEO_KINDS),
  show: z.enum(SHOW_KINDS).nullable(),
  providerVideoId: z.string().regex(YOUTUBE_ID),
  title: z.string().nullable(),
});

const fanClubSchema = z.object({
  id: z.string(),
  nationCode: z.string(),
  name: z.string(),
  url: z.string().nullable(),
});

export const catalogueTablesSchema = z.object({
  contests: z.array(contestSchema),
  shows: z.array(showSchema),
  nations: z.array(nationSchema),
  artists: z.array(artistSchema),
  entries: z.array(entryRowSchema),
  videos: z.array(videoSchema),
  fanClubs: z.array(fanClubSchema),
});

export type CatalogueTables = z.infer<typeof catalogueTablesSchema>;
export type Photo = z.infer<typeof photoSchema>;
export type Contest = z.infer<typeof contestSchema>;
export type Show = z.infer<typeof showSchema>;
export type Nation = z.infer<typeof nationSchema>;
export type Artist = z.infer<typeof artistSchema>;
export type EntryRow = z.infer<typeof entryRowSchema>;
export type Video = z.infer<typeof videoSchema>;

/** An entry's short name within its show: `SE`, or `CH2` for a second song. */
export type EntryKey = string;

export interface Entry extends EntryRow {
  key: EntryKey;
}
