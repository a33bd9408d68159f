import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Badge } from '../../../components/Badge';
import { EmptyState } from '../../../components/EmptyState';
import { EntryRow } from '../../../components/EntryRow';
import { ScoreTile } from '../../../components/ScoreTile';
import { EntryList } from '../../../components/scoring/EntryList';
import { Text } from '../../../components/Text';
import { MAX_FIXED_FONT_SCALE } from '../../../components/theme';
import { useIsHost } from '../../../context/groups/hooks';
import { useOwnScore } from '../../../context/room/hooks';
import type { Room } from '../../../context/room/room';
import type { LabelledEntry } from '../../../types/entry';
import { Leaders } from './Leaders';
import { StageStrip } from './StageStrip';
import type { RoomProps } from './types';

/** Below this height there is room for only one strip above the list. */
const SHORT_WINDOW = 640;

interface RowProps {
  room: Room;
  entry: LabelledEntry;
  selected: boolean;
  isOnStage: boolean;
  onSelect: (entry: LabelledEntry) => void;
}

const ScoreRow = memo(function ScoreRow({ room, entry, selected, isOnStage, onSelect }: RowProps) {
  const { t } = useTranslation('groups');
  const { value, isWaiting } = useOwnScore(room, entry.id);
  const onStage = (
    <>
      <Badge label={t('stage.badge')} color="twelve" />
      <Text
        variant="small"
        color="quiet"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.song}
      >
        {entry.song}
      </Text>
    </>
  );
  return (
    <EntryRow
      testID="score-row"
      entry={entry}
      detail={isOnStage ? onStage : undefined}
      selected={selected}
      trailing={<ScoreTile testID="own-score" value={value} waiting={isWaiting} />}
      onPress={onSelect}
    />
  );
});

interface Props extends RoomProps {
  selected: LabelledEntry | undefined;
  onSelect: (entry: LabelledEntry) => void;
  onOpenBoard: () => void;
}

export function ScoresTab({ selected, onSelect, onOpenBoard, ...parts }: Props) {
  const { room, group, entries } = parts;
  const { t } = useTranslation('groups');
  const isShort = useWindowDimensions().height < SHORT_WINDOW;
  const isHost = useIsHost(room);
  const isOpen = group.state === 'open';
  const onStage = isOpen ? entries.find(entry => entry.id === group.onStageEntryId) : undefined;
  const showsStage = isOpen && (isHost || onStage !== undefined);

  if (!selected) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <EmptyState
          icon="playlist-music"
          title={t('room.noEntriesTitle')}
          message={t('room.noEntriesMessage')}
        />
      </ScrollView>
    );
  }

  return (
    <>
      {isOpen && !(isShort && showsStage) && <Leaders {...parts} onPress={onOpenBoard} />}
      {showsStage && (
        <StageStrip {...parts} onStage={onStage} selected={selected} onSelect={onSelect} />
      )}
      <EntryList selectedIndex={entries.indexOf(selected)}>
        {entries.map(entry => (
          <ScoreRow
            key={entry.id}
            room={room}
            entry={entry}
            selected={entry === selected}
            isOnStage={entry === onStage}
            onSelect={onSelect}
          />
        ))}
      </EntryList>
    </>
  );
}

const styles = StyleSheet.create({
  song: { flex: 1 },
  empty: { flexGrow: 1 },
});
