import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useServices } from '../../context/hooks';
import { useScorecardList, useShowToScore } from '../../context/scorecards/hooks';
import type { ScreenProps } from '../../types/navigation';
import { CompactScorecardRow } from './CompactScorecardRow';
import { ShowPicker } from './ShowPicker';

const MAX_EXISTING_ROW_COUNT = 3;

export function NewScorecardScreen({ navigation, route }: ScreenProps<'NewScorecard'>) {
  const { t } = useTranslation('scorecards');
  const { scorecards } = useServices();
  const suggestedShow = useShowToScore(route.params?.year);
  const [selectedShowId, setSelectedShowId] = useState<string>();
  const showId = selectedShowId ?? suggestedShow?.id;
  const existingCards = useScorecardList().filter(card => card.showId === showId);
  const header = <Header title={t('list.new')} />;

  if (!showId) {
    return (
      <Screen header={header}>
        <EmptyState icon="calendar-clock" title={t('picker.noLineUp')} />
      </Screen>
    );
  }

  const startScoring = () => navigation.replace('Scorecard', scorecards.draft(showId));
  return (
    <Screen header={header} footer={<Button label={t('list.start')} onPress={startScoring} />}>
      <ShowPicker value={showId} onChange={setSelectedShowId} />
      {existingCards.length > 0 && (
        <Section title={t('picker.existing')}>
          <Panel rows>
            {existingCards.slice(0, MAX_EXISTING_ROW_COUNT).map(card => (
              <CompactScorecardRow
                key={card.id}
                card={card}
                onPress={() => navigation.replace('Scorecard', { id: card.id })}
              />
            ))}
          </Panel>
        </Section>
      )}
    </Screen>
  );
}
