import { useTranslation } from 'react-i18next';
import type { Scorecard } from '../../../domain/scorecards/schemas';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useScorecard } from '../../context/scorecards/hooks';
import type { ScreenProps } from '../../types/navigation';
import { OnceFetched } from '../scorecards/OnceFetched';
import { useScorecardTitle } from '../scorecards/useScorecardTitle';
import { ShareView } from './share/ShareView';
import { usePersonalShareSource } from './share/usePersonalShareSource';

function ShareScorecard({ scorecard }: { scorecard: Scorecard }) {
  const source = usePersonalShareSource(scorecard);
  const title = useScorecardTitle(scorecard);
  return <ShareView source={source} subtitle={title} />;
}

export function ShareScorecardScreen({ navigation, route }: ScreenProps<'ShareScorecard'>) {
  const { t } = useTranslation(['scorecards', 'common']);
  const scorecard = useScorecard(route.params.id);
  if (scorecard) return <ShareScorecard scorecard={scorecard} />;

  const openList = () => navigation.popTo('Tabs', { screen: 'Scorecards' });
  return (
    <Screen header={<Header title={t('common:share')} />}>
      <OnceFetched>
        <EmptyState
          icon="clipboard-remove-outline"
          title={t('editor.missingTitle')}
          message={t('editor.missingMessage')}
          action={{ label: t('list.title'), onPress: openList }}
        />
      </OnceFetched>
    </Screen>
  );
}
