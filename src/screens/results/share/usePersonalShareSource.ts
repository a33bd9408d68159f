import { useTranslation } from 'react-i18next';
import type { Scorecard } from '../../../../domain/scorecards/schemas';
import { scorecardRanking } from '../../../../domain/scorecards/scorecard';
import { useLineUp } from '../../../context/catalogue/hooks';
import {
  buildRankingContent,
  getEntryCells,
  getEntryHeaders,
  type ShareSource,
} from './shareSource';
import { useCardHeader } from './useCardHeader';

export function usePersonalShareSource(scorecard: Scorecard): ShareSource {
  const { t } = useTranslation('results');
  const header = useCardHeader(scorecard.showId);
  const ranking = scorecardRanking(useLineUp(scorecard.showId), scorecard);
  const rows = ranking.map(({ entry, place, value }) => ({ entry, place, score: String(value) }));

  return {
    cardKinds: ['topTen', 'ranking'],
    buildCard: kind => ({
      ...header,
      ...buildRankingContent(t, 'my', kind, rows),
      kind,
      accent: 'mine',
      title: scorecard.title,
      jurorNames: null,
    }),
    buildCsvRows: () => [
      [...getEntryHeaders(t), t('csv.score')],
      ...ranking.map(row => [...getEntryCells(row), row.value]),
    ],
  };
}
