import { useCatalogue, useLabels } from '../../../context/catalogue/hooks';
import type { CardContent } from '../../../types/results';

export function useCardHeader(showId: string): Pick<CardContent, 'year' | 'showName'> {
  const catalogue = useCatalogue();
  const labels = useLabels();
  const show = catalogue.show(showId);
  const contest = show && catalogue.contest(show.year);
  if (!show || !contest) return { year: '', showName: '' };
  return {
    year: String(show.year),
    showName: contest.cancelled ? labels.show(show) : `${labels.show(show)} · ${contest.hostCity}`,
  };
}
