import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { scorecardRanking } from '../../../../domain/scorecards/scorecard';
import { EmptyState } from '../../../components/EmptyState';
import { useScorecard } from '../../../context/scorecards/hooks';
import { ScoreRow } from './ScoreRow';
import type { Selection } from './selection';

export function Ranking({ card, lineUp, selected, onSelect }: Selection) {
  const { t } = useTranslation('scorecards');
  const ranking = scorecardRanking(lineUp, useScorecard(card.id));

  return (
    <ScrollView testID="ranking" contentContainerStyle={styles.content}>
      {ranking.map(({ entry, place }) => (
        <Animated.View key={entry.id} layout={LinearTransition}>
          <ScoreRow
            cardId={card.id}
            entry={entry}
            place={place}
            selected={entry === selected}
            onPress={onSelect}
          />
        </Animated.View>
      ))}
      {ranking.length === 0 && (
        <EmptyState icon="podium" title={t('list.noScores')} message={t('editor.rankingEmpty')} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
