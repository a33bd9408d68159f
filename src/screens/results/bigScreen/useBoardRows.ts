import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { combinedRanking, voterCount } from '../../../../domain/board';
import { isRanked } from '../../../../domain/scoring';
import { useLineUp } from '../../../context/catalogue/hooks';
import { useRoomState } from '../../../context/room/hooks';
import type { LabelledEntry } from '../../../types/entry';
import type { FormattedRow } from '../../../types/results';
import type { GroupProps } from '../types';
import { useResultFormat } from '../useResultFormat';

export interface BigScreenRow extends FormattedRow {
  note?: string;
}

/**
 * Returns every entry: ranked ones first, then unscored ones in running order, then disqualified
 * ones. While the board is hidden no entry is ranked.
 */
export function useBoardRows({ room, group }: GroupProps): BigScreenRow[] {
  const { t } = useTranslation('common');
  const { formatRow } = useResultFormat();
  const entries = useLineUp(group.showId);
  const ballots = useRoomState(room, state => state.ballots);
  const memberCount = useRoomState(room, state => state.members.length);
  const isOpen = group.state === 'open';

  function getNote(entry: LabelledEntry): string | undefined {
    if (!isRanked(entry)) return t('disqualified');
    const count = voterCount(ballots, entry.key);
    return isOpen && count > 0 ? `${count}/${memberCount}` : undefined;
  }

  const ranking = isOpen && group.hiddenBoard ? [] : combinedRanking(entries, ballots);
  const otherEntries = entries.filter(entry => !ranking.some(row => row.entry === entry));
  const rows: FormattedRow[] = [
    ...ranking.map(formatRow),
    ...sortBy(otherEntries, entry => !isRanked(entry)).map(entry => ({
      entry,
      place: null,
      score: '',
    })),
  ];
  return rows.map(row => ({ ...row, note: getNote(row.entry) }));
}
