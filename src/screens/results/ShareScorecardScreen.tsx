import { useTranslation } from 'react-i18next';
import type { Scorecard } from '../../../domain/scorecards/schemas';
import { useScorecard } from '../../context/scorecards/hooks';
import type { ScreenProps } from '../../types/navigation';
import { ScorecardNotFound } from '../scorecards/ScorecardNotFound';
import { useScorecardTitle } from '../scorecards/useScorecardTitle';
import { ShareView } from './share/ShareView';
import { usePersonalShareSource } from './share/usePersonalShareSource';

function ShareScorecard({ scorecard }: { scorecard: Scorecard }) {
  const source = usePersonalShareSource(scorecard);
  const title = useScorecardTitle(scorecard);
  return <ShareView source={source} subtitle={title} />;
}

export function ShareScorecardScreen({ route }: ScreenProps<'ShareScorecard'>) {
  const { t } = useTranslation();
  const scorecard = useScorecard(route.params.id);
  if (!scorecard) return <ScorecardNotFound title={t('share')} />;
  return <ShareScorecard scorecard={scorecard} />;
}
