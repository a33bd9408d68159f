import type { CardRef } from '../../../context/scorecards/scorecards';
import type { LabelledEntry } from '../../../types/entry';

/** What the editor's lists and its pad share: the entry that the pad points at. */
export interface Selection {
  card: CardRef;
  lineUp: LabelledEntry[];
  selected: LabelledEntry;
  onSelect: (entry: LabelledEntry) => void;
}
