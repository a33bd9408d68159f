import compact from 'lodash/compact';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { Flag } from '../../../components/Flag';
import { Text } from '../../../components/Text';
import { colors, space } from '../../../components/theme';
import type { ResultRow } from '../../../types/results';
import type { ResultProps } from '../types';
import { GRID_COLUMN_WIDTH, GRID_ROW_HEIGHT, GridColumn } from './GridColumn';
import { useNamedJurors, type NamedJuror } from './useNamedJurors';

const ROW_HEADER_WIDTH = 152;
const HEADER_TEXT_PROPS = { numberOfLines: 2, maxFontSizeMultiplier: 1.15 };

function getColumnLayout(_jurors: unknown, index: number) {
  return { index, length: GRID_COLUMN_WIDTH, offset: index * GRID_COLUMN_WIDTH };
}

function RowHeader({ row: { entry, place } }: { row: ResultRow }) {
  return (
    <View style={styles.rowHeader}>
      <Text variant="small" color="quiet" align="right" style={styles.place} {...HEADER_TEXT_PROPS}>
        {place}
      </Text>
      <Flag code={entry.nationCode} width={24} />
      <Text variant="smallStrong" style={styles.fill} {...HEADER_TEXT_PROPS}>
        {entry.nationName}
      </Text>
    </View>
  );
}

/** Gives the first word its own line, so that a long one is truncated instead of broken in two. */
function ColumnHeader({ juror }: { juror: NamedJuror }) {
  const [firstWord, ...otherWords] = juror.name.split(' ');
  return (
    <View testID="grid-column-header" style={styles.columnHeader}>
      {compact([firstWord, otherWords.join(' ')]).map((line, index) => (
        <Text
          key={index}
          variant="smallStrong"
          color={juror.isCurrentUser ? 'mine' : 'text'}
          align="center"
          {...HEADER_TEXT_PROPS}
          numberOfLines={1}
        >
          {line}
        </Text>
      ))}
    </View>
  );
}

/** Entries by jurors. Both headers stay visible while scrolling, and columns are virtualized. */
export function GridSection({ room, result }: ResultProps) {
  const jurors = useNamedJurors(room, result);
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollX.set(event.contentOffset.x));
  const headerOffset = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  // The headers are hidden from screen readers because each cell's label repeats them.
  return (
    <View style={styles.fill}>
      <View aria-hidden style={styles.headerViewport}>
        <Animated.View
          style={[styles.columnHeaders, { width: jurors.length * GRID_COLUMN_WIDTH }, headerOffset]}
        >
          {jurors.map(juror => (
            <ColumnHeader key={juror.seat} juror={juror} />
          ))}
        </Animated.View>
      </View>
      <ScrollView style={styles.body} contentContainerStyle={styles.bodyContent}>
        <View aria-hidden>
          {result.ranking.map(row => (
            <RowHeader key={row.entry.id} row={row} />
          ))}
        </View>
        <Animated.FlatList
          testID="grid-columns"
          tabIndex={0}
          horizontal
          data={jurors}
          keyExtractor={juror => String(juror.seat)}
          renderItem={({ item }) => <GridColumn juror={item} ranking={result.ranking} />}
          getItemLayout={getColumnLayout}
          initialNumToRender={6}
          windowSize={5}
          onScroll={handleScroll}
          style={styles.fill}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  headerViewport: { marginLeft: ROW_HEADER_WIDTH, paddingVertical: space.xs, overflow: 'hidden' },
  columnHeaders: { flexDirection: 'row', alignItems: 'flex-end' },
  columnHeader: { width: GRID_COLUMN_WIDTH, paddingHorizontal: 2 },
  body: { borderTopColor: colors.rule, borderTopWidth: 1 },
  bodyContent: { flexDirection: 'row' },
  rowHeader: {
    width: ROW_HEADER_WIDTH,
    height: GRID_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  place: { width: 22 },
});
