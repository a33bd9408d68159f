import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { Flag } from '../../../components/Flag';
import { Panel } from '../../../components/Panel';
import { AWARD_STYLES, AwardIcon } from '../../../components/results/AwardIcon';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { useSeatName } from '../../../context/groups/hooks';
import { useAwards } from '../../../context/results/hooks';
import type { FormattedAward } from '../../../types/results';
import type { ResultProps } from '../types';
import { useResultFormat } from '../useResultFormat';
import { OfficialComparisonRow } from './OfficialComparisonRow';

function AwardPanel({ award }: { award: FormattedAward }) {
  const { kind, title, winners, detail, entry } = award;
  return (
    <Panel accessible testID="award" style={styles.award}>
      <AwardIcon kind={kind} size={48} />
      <View style={styles.label}>
        <Text variant="smallStrong" color={AWARD_STYLES[kind].color}>
          {title}
        </Text>
        <Text variant="lead">{winners}</Text>
        {entry && <Text variant="small">{entry.song}</Text>}
        <Text variant="small" color="quiet">
          {detail}
        </Text>
      </View>
      {entry && <Flag code={entry.nationCode} width={48} />}
    </Panel>
  );
}

export function AwardsSection(props: ResultProps) {
  const { t } = useTranslation('results');
  const { formatAward } = useResultFormat();
  const awards = useAwards(props.room, props.result);
  const options = { getSeatName: useSeatName(props.room), maxNameCount: 10 };

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <OfficialComparisonRow {...props} />
      {awards.map(award => (
        <AwardPanel key={award.kind} award={formatAward(award, options)} />
      ))}
      {awards.length === 0 && (
        <EmptyState
          icon="trophy-outline"
          title={t('awards.emptyTitle')}
          message={t('awards.emptyMessage')}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.s, padding: space.m, paddingTop: space.xs },
  award: { flexDirection: 'row', alignItems: 'center', padding: space.m },
  label: { flex: 1 },
});
