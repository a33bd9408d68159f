import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { LabelledEntry } from '../../types/entry';
import { EntryRow, useEntryRowHeight } from '../EntryRow';
import { Icon } from '../Icon';
import { Lamps } from '../Lamps';
import { Text } from '../Text';
import { MAX_FIXED_FONT_SCALE } from '../theme';
import { useFormat } from '../useFormat';
import { SlidingRow } from './SlidingRow';

const NARROW_WIDTH = 360;

interface Turnout {
  voters: number;
  /** How many could have scored. */
  total: number;
}

function Voters({ voters, total }: Turnout) {
  return (
    <Text variant="small" color="quiet" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
      {voters}/{total}
    </Text>
  );
}

interface Props extends Turnout {
  entry: LabelledEntry;
  onPress?: (entry: LabelledEntry) => void;
}

export const RankedRow = memo(function RankedRow(props: Props & { place: number; mean: number }) {
  const { entry, place, mean, voters, total, onPress } = props;
  const { t } = useTranslation('groups');
  const format = useFormat();
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  return (
    <SlidingRow top={(place - 1) * useEntryRowHeight()}>
      <EntryRow
        testID="board-row"
        aria-label={t('board.row', {
          place: format.ordinal(place),
          nation: entry.nationName,
          mean: format.mean(mean),
          count: voters,
          total,
        })}
        entry={entry}
        position={place}
        detail={<Lamps value={mean} color="room" size={isNarrow ? 6 : 8} />}
        trailing={
          <>
            <Voters voters={voters} total={total} />
            <Text variant="title" color="room" align="right" style={styles.mean}>
              {format.mean(mean)}
            </Text>
          </>
        }
        onPress={onPress}
      />
    </SlidingRow>
  );
});

/** An entry with no place to show: the board is hidden, or it is disqualified. */
export const UnrankedRow = memo(function UnrankedRow({ entry, voters, total, onPress }: Props) {
  return (
    <EntryRow
      testID="unranked-row"
      entry={entry}
      position={null}
      trailing={
        <>
          <Voters voters={voters} total={total} />
          <Icon name="account-check" size={20} color={voters === total ? 'room' : 'outline'} />
        </>
      }
      onPress={onPress}
    />
  );
});

const styles = StyleSheet.create({
  mean: { minWidth: 60 },
});
