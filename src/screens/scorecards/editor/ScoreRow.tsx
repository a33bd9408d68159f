import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { EntryRow } from '../../../components/EntryRow';
import { Icon } from '../../../components/Icon';
import { ScoreTile } from '../../../components/ScoreTile';
import { Text } from '../../../components/Text';
import { MAX_FIXED_FONT_SCALE } from '../../../components/theme';
import { useScore } from '../../../context/scorecards/hooks';
import type { LabelledEntry } from '../../../types/entry';

interface Props {
  cardId: string;
  entry: LabelledEntry;
  /** Replaces the running order. */
  place?: number;
  selected: boolean;
  onPress: (entry: LabelledEntry) => void;
}

/** An entry with its score. A note takes the song's line, since it is what jogs the memory. */
export const ScoreRow = memo(function ScoreRow({ cardId, entry, place, ...row }: Props) {
  const score = useScore(cardId, entry.id);
  const note = score?.note ? (
    <>
      <Icon name="note-text" size={14} color="mine" />
      <Text
        variant="small"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.note}
      >
        {score.note.replace(/\n+/g, ' ')}
      </Text>
    </>
  ) : undefined;

  return (
    <EntryRow
      testID={`entry-${entry.key}`}
      entry={entry}
      position={place}
      detail={note}
      trailing={<ScoreTile value={score?.value} />}
      {...row}
    />
  );
});

const styles = StyleSheet.create({ note: { flex: 1 } });
