import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Flag } from '../../../components/Flag';
import { FontScaleLimit } from '../../../components/FontScaleLimit';
import { Text } from '../../../components/Text';
import {
  colors,
  MAX_DENSE_FONT_SCALE,
  radius,
  space,
  type ColorName,
} from '../../../components/theme';
import { useFormat } from '../../../components/useFormat';
import type { ResultRow } from '../../../types/results';
import { useResultFormat } from '../useResultFormat';

const MIN_WIDTH_FOR_LARGE_WINNER = 375;

export function RankingRow({ row }: { row: ResultRow }) {
  const { entry, place, mean, voters, twelves, tieBreak } = row;
  const { t } = useTranslation('results');
  const format = useFormat();
  const { formatRowLabel } = useResultFormat();
  const { width, fontScale } = useWindowDimensions();
  const isWinner = place === 1;
  const isLarge = isWinner && width >= MIN_WIDTH_FOR_LARGE_WINNER * fontScale;
  const getColor = (color: ColorName) => (isWinner ? 'ground' : color);
  const counts = `${t('voters', { count: voters })} · ${t('twelves', { count: twelves })}`;
  const tieText =
    tieBreak && t(`tie.${tieBreak.reason}`, { nation: tieBreak.nextEntry.nationName });

  return (
    <View
      accessible
      role="listitem"
      aria-label={[formatRowLabel(row), counts, tieText].filter(Boolean).join('. ')}
      testID="result-row"
      style={[styles.row, isWinner ? styles.winner : styles.border]}
    >
      <FontScaleLimit value={MAX_DENSE_FONT_SCALE}>
        <View style={styles.columns}>
          <Text
            variant={isWinner ? 'title' : 'figureSmall'}
            color={getColor('quiet')}
            align="right"
            style={!isWinner && styles.place}
          >
            {place}
          </Text>
          <Flag code={entry.nationCode} width={isLarge ? 54 : undefined} />
          <View style={styles.label}>
            <Text variant={isLarge ? 'lead' : 'strong'} color={getColor('text')}>
              {entry.nationName}
            </Text>
            <Text variant="small" color={getColor('quiet')} numberOfLines={isWinner ? 2 : 1}>
              {`${entry.song} · ${entry.artistName}`}
            </Text>
            <Text variant="small" color={getColor('quiet')}>
              {counts}
            </Text>
          </View>
          <Text variant={isLarge ? 'headline' : 'title'} color={getColor('room')}>
            {format.mean(mean)}
          </Text>
        </View>
        {tieText ? (
          <Text variant="small" color={getColor('room')} align="right">
            {tieText}
          </Text>
        ) : null}
      </FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingHorizontal: space.m, paddingVertical: space.s },
  columns: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  border: { borderBottomColor: colors.panel, borderBottomWidth: 1 },
  winner: {
    marginHorizontal: space.m,
    marginVertical: space.xs,
    paddingVertical: space.l,
    backgroundColor: colors.room,
    borderRadius: radius.l,
  },
  place: { minWidth: 27 },
  label: { flex: 1 },
});
