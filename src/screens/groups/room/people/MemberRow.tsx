import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import type { Member } from '../../../../../domain/groups/schemas';
import { Avatar } from '../../../../components/Avatar';
import { Badge } from '../../../../components/Badge';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { colors, MAX_FIXED_FONT_SCALE, radius, space } from '../../../../components/theme';
import { Touchable } from '../../../../components/Touchable';
import { useSeatName } from '../../../../context/groups/hooks';
import { progressOf } from '../../../../context/groups/progress';
import { useRoomState } from '../../../../context/room/hooks';
import type { RoomProps } from '../types';

interface Props extends RoomProps {
  member: Member;
  onPress: (seat: number) => void;
}

export const MemberRow = memo(function MemberRow({ room, group, entries, member, onPress }: Props) {
  const { t } = useTranslation('groups');
  const { seat, isHost } = member;
  const name = useSeatName(room)(seat);
  const isOwn = useRoomState(room, state => state.seat === seat);
  const isHere = useRoomState(room, state => isOwn || state.present.includes(seat));
  const progress = useRoomState(
    room,
    useShallow(state => progressOf(state.ballots, seat, entries)),
  );
  const isOpen = group.state === 'open';
  const canPress = isOpen || !isOwn;

  return (
    <Touchable
      testID="member-row"
      feedback="highlight"
      disabled={!canPress}
      onPress={() => onPress(seat)}
      style={styles.row}
    >
      <Avatar name={name} color={isOwn ? 'mine' : undefined} present={isOpen && isHere} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text
            variant="strong"
            numberOfLines={1}
            style={styles.name}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {name}
          </Text>
          {isOwn && <Badge label={t('you')} />}
          {isHost && <Badge label={t('host')} color="mine" />}
        </View>
        <Text variant="small" color="quiet">
          {isOpen && `${t(isHere ? 'members.here' : 'members.away')} · `}
          {t('room.progress', progress)}
        </Text>
        <View style={styles.track}>
          <View
            style={[
              { width: `${(100 * progress.scored) / Math.max(progress.total, 1)}%` },
              isOwn ? styles.own : styles.other,
            ]}
          />
        </View>
      </View>
      <View style={styles.icon}>
        {canPress && (
          <Icon name={isOwn ? 'pencil-outline' : 'dots-horizontal'} size={20} color="quiet" />
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: 10,
  },
  words: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  track: {
    height: 3,
    flexDirection: 'row',
    marginTop: space.xs,
    overflow: 'hidden',
    backgroundColor: colors.key,
    borderRadius: radius.round,
  },
  own: { backgroundColor: colors.mine },
  other: { backgroundColor: colors.room },
  icon: { width: 20 },
});
