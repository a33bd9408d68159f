import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import type { Scorecard } from '../../../domain/scorecards/schemas';
import { getScorecardProgress, scorecardRanking } from '../../../domain/scorecards/scorecard';
import { useCatalogue, useLabels, useLineUp } from '../../context/catalogue/hooks';
import { useScorecardTitle } from './useScorecardTitle';

/** What a list says about a scorecard. */
export function useScorecardSummary(card: Scorecard) {
  const { t } = useTranslation('scorecards');
  const catalogue = useCatalogue();
  const labels = useLabels();
  const lineUp = useLineUp(card.showId);
  const show = catalogue.show(card.showId);
  const progress = t('editor.progress', getScorecardProgress(lineUp, card));
  // A card with no title of its own is already named after its show.
  const showName = card.title && labels.showOfYear(card.showId);
  const city = show && catalogue.contest(show.year)?.hostCity;

  return {
    title: useScorecardTitle(card),
    progress,
    details: compact([showName, city, progress]).join(' · '),
    topThree: scorecardRanking(lineUp, card).slice(0, 3),
  };
}
