import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { voterCount } from '../../../../domain/board';
import { isRanked } from '../../../../domain/scoring';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { colors, radius, space } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useIsHost } from '../../../context/groups/hooks';
import { useServices } from '../../../context/hooks';
import { useRoomState } from '../../../context/room/hooks';
import type { Room } from '../../../context/room/room';
import type { LabelledEntry } from '../../../types/entry';
import { StageSheet } from './StageSheet';
import type { RoomProps } from './types';

const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

function Turnout({ room, entry }: { room: Room; entry: LabelledEntry }) {
  const { t } = useTranslation('groups');
  const count = useRoomState(room, state => voterCount(state.ballots, entry.key));
  const total = useRoomState(room, state => state.members.length);
  return t('stage.voters', { count, total });
}

interface Props extends RoomProps {
  onStage: LabelledEntry | undefined;
  selected: LabelledEntry;
  onSelect: (entry: LabelledEntry) => void;
}

/** The song now playing: one tap points the pad at it. The host also moves the show on from here. */
export function StageStrip({ room, entries, onStage, selected, onSelect }: Props) {
  const { t } = useTranslation('groups');
  const { toasts } = useServices();
  const isHost = useIsHost(room);
  const [isChoosing, setChoosing] = useState(false);
  const [pendingRequestCount, setPendingRequestCount] = useState(0);
  const iconColor = onStage ? 'ground' : 'quiet';
  const next = entries.slice(onStage ? entries.indexOf(onStage) + 1 : 0).find(isRanked);
  const nowPlaying = onStage && t('stage.now', { nation: onStage.nationName });
  useAnnouncement(nowPlaying);

  async function putOnStage(entry: LabelledEntry | null) {
    setChoosing(false);
    if (entry) onSelect(entry);
    setPendingRequestCount(count => count + 1);
    const result = await room.update({ onStageEntryId: entry?.id ?? null });
    setPendingRequestCount(count => count - 1);
    if (!result.ok) toasts.showFailure(result.failure);
  }

  return (
    <View style={styles.strip}>
      <Touchable
        testID="on-stage"
        feedback="highlight"
        onPress={() => (onStage ? onSelect(onStage) : setChoosing(true))}
        style={styles.song}
      >
        <View style={[styles.spot, onStage && styles.lit]}>
          {pendingRequestCount > 0 ? (
            <ActivityIndicator testID="stage-pending" aria-hidden color={colors[iconColor]} />
          ) : (
            <Icon name="microphone-variant" size={18} color={iconColor} />
          )}
        </View>
        <View style={styles.words}>
          <Text aria-live="polite" variant="smallStrong" {...oneLine}>
            {nowPlaying ?? t('stage.promptTitle')}
          </Text>
          <Text variant="small" color="quiet" {...oneLine}>
            {onStage ? <Turnout room={room} entry={onStage} /> : t('stage.promptMessage')}
          </Text>
        </View>
        {!isHost && onStage !== selected && (
          <Text variant="smallStrong" color="mine" {...oneLine}>
            {t('stage.jump')}
          </Text>
        )}
      </Touchable>
      {isHost && (
        <View style={styles.controls}>
          <IconButton
            icon="playlist-music"
            color="quiet"
            label={t('stage.choose')}
            onPress={() => setChoosing(true)}
          />
          <IconButton
            icon={next ? 'skip-next' : 'stop'}
            color="mine"
            label={next ? t('stage.next', { nation: next.nationName }) : t('stage.clear')}
            onPress={() => void putOnStage(next ?? null)}
          />
        </View>
      )}
      {isChoosing && (
        <StageSheet
          entries={entries}
          onStage={onStage}
          onChoose={entry => void putOnStage(entry)}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    backgroundColor: colors.panel,
    borderTopColor: colors.rule,
    borderTopWidth: 1,
  },
  song: {
    flex: 1,
    height: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.m,
  },
  spot: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.key,
    borderRadius: radius.round,
  },
  lit: { backgroundColor: colors.twelve },
  words: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
});
