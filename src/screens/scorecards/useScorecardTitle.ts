import { useTranslation } from 'react-i18next';
import { useLabels } from '../../context/catalogue/hooks';
import { useScorecardField } from '../../context/scorecards/hooks';
import type { CardRef } from '../../context/scorecards/scorecards';

export function useScorecardTitle({ id, showId }: CardRef): string {
  const { t } = useTranslation('scorecards');
  const labels = useLabels();
  return useScorecardField(id, 'title') || labels.showOfYear(showId) || t('editor.title');
}
