import type { TFunction } from 'i18next';
import type { CsvRow } from '../../../../domain/results/csv';
import { TOP_TEN_LENGTH } from '../../../../domain/results/ranking';
import type { LabelledEntry } from '../../../types/entry';
import type { CardContent, CardKind, FormattedRow } from '../../../types/results';

type Translate = TFunction<'results'>;

/** The shareable content of a group scorecard or a personal one. */
export interface ShareSource {
  cardKinds: CardKind[];
  buildCard: (kind: CardKind) => CardContent;
  buildCsvRows: () => CsvRow[];
}

export function buildRankingContent(
  t: Translate,
  owner: 'our' | 'my',
  kind: CardKind,
  allRows: FormattedRow[],
): Pick<CardContent, 'rows' | 'caption' | 'awards'> {
  const rows = kind === 'topTen' ? allRows.slice(0, TOP_TEN_LENGTH) : allRows;
  const caption =
    kind === 'topTen' && rows.length > 1
      ? t(`card.${owner}Top`, { places: rows.length })
      : t(`card.${owner}Ranking`);
  return { rows, caption, awards: [] };
}

/** The headers of the columns that `getEntryCells` fills. */
export function getEntryHeaders(t: Translate): CsvRow {
  return [t('csv.place'), t('csv.nation'), t('csv.song'), t('csv.artist')];
}

export function getEntryCells({ place, entry }: { place: number; entry: LabelledEntry }): CsvRow {
  return [place, entry.nationName, entry.song, entry.artistName];
}
