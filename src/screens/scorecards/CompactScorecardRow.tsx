import { StyleSheet, View } from 'react-native';
import type { Scorecard } from '../../../domain/scorecards/schemas';
import { Flag } from '../../components/Flag';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { space } from '../../components/theme';
import { useScorecardSummary } from './useScorecardSummary';

/** The title and progress of `card`, with the flags of its top three. */
export function CompactScorecardRow({ card, onPress }: { card: Scorecard; onPress: () => void }) {
  const { title, progress, topThree } = useScorecardSummary(card);

  return (
    <ListRow
      singleLine
      title={title}
      subtitle={progress}
      onPress={onPress}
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
