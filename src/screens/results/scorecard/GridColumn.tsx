import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOP_SCORE } from '../../../../domain/scoring';
import { Text } from '../../../components/Text';
import { colors, radius, type ColorName } from '../../../components/theme';
import type { ResultRow } from '../../../types/results';
import type { NamedJuror } from './useNamedJurors';

export const GRID_COLUMN_WIDTH = 52;
export const GRID_ROW_HEIGHT = 44;
const CELL_SIZE = 36;
const MIN_HIGH_SCORE = 8;

function getCellColor(score: number | undefined, isCurrentUser: boolean): ColorName {
  if (score === undefined) return 'ground';
  if (score === TOP_SCORE) return 'twelve';
  if (score < MIN_HIGH_SCORE) return 'key';
  return isCurrentUser ? 'mine' : 'room';
}

interface Props {
  juror: NamedJuror;
  ranking: ResultRow[];
}

/** One juror's scores, in the order of `ranking`. */
export const GridColumn = memo(function GridColumn({ juror, ranking }: Props) {
  const { t } = useTranslation(['results', 'common']);

  return (
    <View style={styles.column}>
      {ranking.map(({ entry }) => {
        const score = juror.scores.get(entry.key);
        const scoreLabel = score
          ? t('common:score.points', { count: score })
          : t('common:score.blank');
        return (
          <View
            key={entry.id}
            accessible
            role="img"
            aria-label={t('grid.cell', {
              name: juror.name,
              nation: entry.nationName,
              score: scoreLabel,
            })}
            style={[
              styles.cell,
              score === TOP_SCORE && styles.round,
              { backgroundColor: colors[getCellColor(score, juror.isCurrentUser)] },
            ]}
          >
            <Text
              variant="figureSmall"
              color={score && score >= MIN_HIGH_SCORE ? 'ground' : 'text'}
            >
              {score ?? '–'}
            </Text>
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  column: { width: GRID_COLUMN_WIDTH, alignItems: 'center' },
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: (GRID_ROW_HEIGHT - CELL_SIZE) / 2,
    borderRadius: CELL_SIZE / 5,
  },
  round: { borderRadius: radius.round },
});
