import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { scorecardIdSchema } from '../../../domain/scorecards/schemas';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useCatalogue, useLabels } from '../../context/catalogue/hooks';
import { useServices } from '../../context/hooks';
import { useScorecardField } from '../../context/scorecards/hooks';
import type { ScreenProps } from '../../types/navigation';
import { Editor } from './editor/Editor';
import { ScorecardNotFound } from './ScorecardNotFound';

export function ScorecardScreen({ navigation, route }: ScreenProps<'Scorecard'>) {
  const { id, showId: draftShowId } = route.params;
  const { t } = useTranslation('scorecards');
  const { scorecards } = useServices();
  const catalogue = useCatalogue();
  const labels = useLabels();
  const storedShowId = useScorecardField(id, 'showId');
  const showId = storedShowId ?? draftShowId;

  // An edit replaces the whole card, so it should start from what other devices have done.
  useEffect(() => void scorecards.refresh(), [scorecards]);

  // Once stored it is no draft, or deleting it on another device would leave a blank card open.
  useEffect(() => {
    if (storedShowId && draftShowId) navigation.setParams({ showId: undefined });
  }, [navigation, storedShowId, draftShowId]);

  if (!showId || !scorecardIdSchema.safeParse(id).success) {
    return <ScorecardNotFound title={t('editor.title')} />;
  }

  if (catalogue.lineUp(showId).length === 0) {
    const chooseAnother = () => navigation.replace('NewScorecard');
    return (
      <Screen header={<Header title={labels.showOfYear(showId) || t('editor.title')} />}>
        <EmptyState
          icon="calendar-clock"
          title={t('picker.noLineUp')}
          message={t('editor.noLineUp')}
          action={{ label: t('editor.chooseAnother'), onPress: chooseAnother }}
        />
      </Screen>
    );
  }

  return <Editor key={id} id={id} showId={showId} />;
}
