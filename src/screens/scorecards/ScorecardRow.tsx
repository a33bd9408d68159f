import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Scorecard } from '../../../domain/scorecards/schemas';
import { Flag } from '../../components/Flag';
import { FontScaleLimit } from '../../components/FontScaleLimit';
import { Panel } from '../../components/Panel';
import { ScoreTile } from '../../components/ScoreTile';
import { Text } from '../../components/Text';
import { MAX_FIXED_FONT_SCALE, space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../components/useFormat';
import { useSaveState } from '../../context/scorecards/hooks';
import { SaveStatus } from './SaveStatus';
import { ScorecardActions } from './ScorecardActions';
import { useScorecardSummary } from './useScorecardSummary';

export const ScorecardRow = memo(function ScorecardRow({ card }: { card: Scorecard }) {
  const { t } = useTranslation('scorecards');
  const navigation = useNavigation();
  const format = useFormat();
  const { title, details, topThree } = useScorecardSummary(card);
  const { state } = useSaveState(card.id);

  return (
    <FontScaleLimit value={MAX_FIXED_FONT_SCALE}>
      <Panel rows testID="scorecard" style={styles.card}>
        <Touchable
          feedback="highlight"
          onPress={() => navigation.navigate('Scorecard', { id: card.id })}
          style={styles.body}
        >
          <View style={styles.heading}>
            <Text variant="figure" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="small" color="quiet">
              {details}
            </Text>
          </View>
          {topThree.map(({ entry, place, value }) => (
            <View key={entry.id} testID="top-three-place" style={styles.place}>
              <Text variant="figureSmall" color="quiet" align="center" style={styles.number}>
                {place}
              </Text>
              <Flag code={entry.nationCode} width={27} />
              <Text variant="strong" numberOfLines={1} style={styles.nation}>
                {entry.nationName}
              </Text>
              <Text variant="small" color="quiet" numberOfLines={1} style={styles.fill}>
                {entry.song}
              </Text>
              <ScoreTile value={value} size={30} />
            </View>
          ))}
          {topThree.length === 0 && <Text color="quiet">{t('list.noScores')}</Text>}
        </Touchable>
        <View style={styles.footer}>
          <View style={styles.fill}>
            <Text variant="small" color="quiet">
              {t('list.edited', { date: format.date(card.updatedAt, 'short') })}
            </Text>
            {(state === 'waiting' || state === 'refused') && <SaveStatus state={state} />}
          </View>
          <ScorecardActions card={card} title={title} canShare={topThree.length > 0} />
        </View>
      </Panel>
    </FontScaleLimit>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: space.m },
  body: { gap: 6, padding: space.l, paddingBottom: space.m },
  heading: { gap: 2, paddingBottom: space.xs },
  place: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  number: { minWidth: 14 },
  nation: { flexShrink: 1 },
  fill: { flex: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xs,
    paddingLeft: space.l,
    paddingRight: space.s,
  },
});
