import { useTranslation } from 'react-i18next';
import { useSeatName } from '../../../context/groups/hooks';
import { useAwards } from '../../../context/results/hooks';
import type { CardContent, CardKind } from '../../../types/results';
import type { ResultProps } from '../types';
import { useResultFormat } from '../useResultFormat';
import {
  buildRankingContent,
  getEntryCells,
  getEntryHeaders,
  type ShareSource,
} from './shareSource';
import { useCardHeader } from './useCardHeader';

const MAX_AWARD_NAME_COUNT = 3;
const MAX_JUROR_NAMES_LENGTH = 64;

/** Returns how many of `names` fit on one line of a card, and at least 2. */
function countFittingNames(names: string[]): number {
  const fittingNames = names.filter(
    (_, index) => names.slice(0, index + 1).join(', ').length <= MAX_JUROR_NAMES_LENGTH,
  );
  return Math.max(fittingNames.length, 2);
}

export function useGroupShareSource(props: ResultProps, includesNames: boolean): ShareSource {
  const { room, group, result } = props;
  const { ranking, jurors } = result;
  const { t } = useTranslation('results');
  const { formatAward, formatNames, formatRow } = useResultFormat();
  const header = useCardHeader(group.showId);
  const awards = useAwards(room, result);
  const getSeatName = useSeatName(room);
  const names = includesNames ? jurors.map(juror => getSeatName(juror.seat)) : [];

  function buildAwardsContent() {
    const options = {
      getSeatName: includesNames ? getSeatName : null,
      maxNameCount: MAX_AWARD_NAME_COUNT,
    };
    return {
      rows: [],
      caption: t('card.awards'),
      awards: awards.map(award => formatAward(award, options)),
    };
  }

  function buildCard(kind: CardKind): CardContent {
    const content =
      kind === 'awards'
        ? buildAwardsContent()
        : buildRankingContent(t, 'our', kind, ranking.map(formatRow));
    const nameList = formatNames(names, countFittingNames(names));
    return {
      ...header,
      ...content,
      kind,
      accent: 'room',
      title: group.title,
      caption: `${content.caption} · ${t('voters', { count: jurors.length })}`,
      jurorNames: nameList ? t('card.jury', { names: nameList }) : null,
    };
  }

  function buildCsvRows() {
    const headerRow = [
      ...getEntryHeaders(t),
      t('csv.mean'),
      t('csv.voters'),
      t('csv.twelves'),
      ...jurors.map((_, index) => names[index] ?? t('csv.juror', { number: index + 1 })),
    ];
    const dataRows = ranking.map(row => [
      ...getEntryCells(row),
      row.mean,
      row.voters,
      row.twelves,
      ...jurors.map(juror => juror.scores.get(row.entry.key) ?? null),
    ]);
    return [headerRow, ...dataRows];
  }

  return {
    cardKinds: awards.length > 0 ? ['topTen', 'ranking', 'awards'] : ['topTen', 'ranking'],
    buildCard,
    buildCsvRows,
  };
}
