import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../components/Panel';
import { Section } from '../../components/Section';
import { useScorecardList } from '../../context/scorecards/hooks';
import { CompactScorecardRow } from '../scorecards/CompactScorecardRow';

const MAX_ROW_COUNT = 3;

export function RecentScorecards() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const cards = useScorecardList().slice(0, MAX_ROW_COUNT);
  if (cards.length === 0) return null;

  const openList = () => navigation.navigate('Tabs', { screen: 'Scorecards' });
  return (
    <Section title={t('recent')} action={{ label: t('seeAll'), onPress: openList }}>
      <Panel rows>
        {cards.map(card => (
          <CompactScorecardRow
            key={card.id}
            card={card}
            onPress={() => navigation.navigate('Scorecard', { id: card.id })}
          />
        ))}
      </Panel>
    </Section>
  );
}
