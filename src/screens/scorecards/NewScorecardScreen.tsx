import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/hooks';
import { useShowToScore } from '../../context/scorecards/hooks';
import type { ScreenProps } from '../../types/navigation';
import { ShowPicker } from './ShowPicker';

export function NewScorecardScreen({ navigation, route }: ScreenProps<'NewScorecard'>) {
  const { t } = useTranslation('scorecards');
  const { scorecards } = useServices();
  const suggested = useShowToScore(route.params?.year);
  const [chosenId, setChosenId] = useState<string>();
  const showId = chosenId ?? suggested?.id;
  const header = <Header title={t('list.new')} />;

  if (!showId) {
    return (
      <Screen header={header}>
        <EmptyState icon="calendar-clock" title={t('picker.noLineUp')} />
      </Screen>
    );
  }

  const start = () => navigation.replace('Scorecard', scorecards.draft(showId));
  return (
    <Screen header={header} footer={<Button label={t('list.start')} onPress={start} />}>
      <ShowPicker value={showId} onChange={setChosenId} />
    </Screen>
  );
}
