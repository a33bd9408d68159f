import { StyleSheet, View } from 'react-native';
import type { Show } from '../../../../domain/catalogue/schemas';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { useFormat } from '../../../components/useFormat';
import { useLabels } from '../../../context/catalogue/hooks';

export function ShowDates({ shows }: { shows: readonly Show[] }) {
  const format = useFormat();
  const labels = useLabels();
  return (
    <View style={styles.dates}>
      {shows.map(show => (
        <View key={show.id} accessible testID="show-date" style={styles.date}>
          <Text color="quiet">{labels.show(show)}</Text>
          <Text variant="strong">{format.date(show.date)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dates: { gap: space.xs, paddingHorizontal: space.l, paddingVertical: space.m },
  date: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
});
