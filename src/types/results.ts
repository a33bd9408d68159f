import type { Award } from '../../domain/results/awards';
import type { FinalRow } from '../../domain/results/ranking';
import type { LabelledEntry } from './entry';

export type ResultRow = FinalRow<LabelledEntry>;

/** A ranking row formatted for the app's language. */
export interface FormattedRow {
  entry: LabelledEntry;
  place: number | null;
  score: string;
}

/** An award formatted for the app's language. */
export interface FormattedAward {
  kind: Award<unknown>['kind'];
  title: string;
  /** Null for a juror award when members' names are omitted. */
  winners: string | null;
  /** The winning statistic as a sentence. */
  detail: string;
  /** The same statistic as a number and its unit. */
  value: string;
  unit: string;
  /** Set when exactly one entry won. */
  entry?: LabelledEntry;
}

export type CardKind = 'topTen' | 'ranking' | 'awards';
export type CardSize = 'post' | 'story';

/** The single source for both a card's image and its plain text. */
export interface CardContent {
  kind: CardKind;
  accent: 'mine' | 'room';
  year: string;
  /** For example "Final · Basel". */
  showName: string;
  /** For example "Our top 10 · 6 voters". */
  caption: string;
  title: string | null;
  rows: FormattedRow[];
  awards: FormattedAward[];
  /** Null unless the user enabled members' names. */
  jurorNames: string | null;
}
