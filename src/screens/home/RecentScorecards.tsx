import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Scorecard } from '../../../domain/scorecards/schemas';
import { Flag } from '../../components/Flag';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Section } from '../../components/Section';
import { space } from '../../components/theme';
import { useScorecardList } from '../../context/scorecards/hooks';
import { useScorecardSummary } from '../scorecards/useScorecardSummary';

const SHOWN = 3;

export function RecentScorecards() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const cards = useScorecardList().slice(0, SHOWN);
  if (cards.length === 0) return null;

  const openList = () => navigation.navigate('Tabs', { screen: 'Scorecards' });
  return (
    <Section title={t('recent')} action={{ label: t('seeAll'), onPress: openList }}>
      <Panel rows>
        {cards.map(card => (
          <RecentRow key={card.id} card={card} />
        ))}
      </Panel>
    </Section>
  );
}

function RecentRow({ card }: { card: Scorecard }) {
  const navigation = useNavigation();
  const { title, progress, topThree } = useScorecardSummary(card);

  return (
    <ListRow
      singleLine
      title={title}
      subtitle={progress}
      onPress={() => navigation.navigate('Scorecard', { id: card.id })}
      trailing={
        <View style={styles.flags}>
          {topThree.map(({ entry }) => (
            <Flag key={entry.id} code={entry.nationCode} label={entry.nationName} width={27} />
          ))}
          <Icon name="chevron-right" size={20} color="quiet" />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  flags: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
