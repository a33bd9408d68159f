import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacedCode } from '../../../../domain/groups/code';
import { isRanked } from '../../../../domain/scoring';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { colors, radius, space, TOUCH_SIZE } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useGroupTitle } from '../../../context/groups/hooks';
import { useOwnScoreCount, useRoomState } from '../../../context/room/hooks';
import { MIN_BIG_SCREEN_WIDTH } from '../../results/bigScreen/dimensions';
import type { RoomProps } from './types';

const STATUS_COLORS = {
  live: 'room',
  connecting: 'quiet',
  reconnecting: 'mine',
  closed: 'quiet',
} as const;

function Status({ room, group, entries }: RoomProps) {
  const { t } = useTranslation('groups');
  const connection = useRoomState(room, state => state.connection);
  const status = group.state === 'closed' ? 'closed' : connection;
  const toScore = entries.filter(isRanked);
  const progress = { scored: useOwnScoreCount(room, toScore), total: toScore.length };
  useAnnouncement(status === 'reconnecting' ? t('room.reconnecting') : null);

  return (
    <View testID="room-status" style={styles.status}>
      {status === 'live' && <View style={styles.lamp} />}
      <Text aria-live="polite" variant="small" color={STATUS_COLORS[status]} numberOfLines={1}>
        {t(`room.${status}`)}
      </Text>
      {(status === 'live' || status === 'closed') && (
        <Text variant="small" color="quiet" numberOfLines={1} style={styles.progress}>
          {`· ${t('room.progress', progress)}`}
        </Text>
      )}
    </View>
  );
}

/** Shows the join code. It is highlighted until a second member has joined. */
function InviteButton({ room, group, onPress }: RoomProps & { onPress: () => void }) {
  const { t } = useTranslation('groups');
  const isOnlyMember = useRoomState(room, state => state.members.length === 1);
  const isHighlighted = isOnlyMember && !group.locked;

  return (
    <Touchable
      testID="room-code"
      // Spelled out, so that a screen reader does not pronounce the code as a word.
      aria-label={t('invite.open', { code: [...group.code].join(' ') })}
      onPress={onPress}
      style={[styles.code, isHighlighted && styles.highlightedCode]}
    >
      {group.locked && <Icon name="lock" size={14} color="quiet" />}
      <Text
        variant="figureSmall"
        color={isHighlighted ? 'ground' : 'text'}
        maxFontSizeMultiplier={1.1}
      >
        {spacedCode(group.code)}
      </Text>
    </Touchable>
  );
}

interface Props extends RoomProps {
  offersShare: boolean;
  onInvite: () => void;
}

export function RoomHeader({ offersShare, onInvite, ...parts }: Props) {
  const { group } = parts;
  const { t } = useTranslation(['groups', 'common']);
  const navigation = useNavigation();
  const isWide = useWindowDimensions().width >= MIN_BIG_SCREEN_WIDTH;

  return (
    <Header
      title={useGroupTitle(group)}
      subtitle={<Status {...parts} />}
      actions={
        <>
          {isWide && (
            <Button
              label={t('room.bigScreen')}
              icon="television"
              variant="quiet"
              compact
              onPress={() => navigation.navigate('BigScreen', { groupId: group.id })}
            />
          )}
          {offersShare && (
            <IconButton
              icon="share-variant"
              label={t('common:share')}
              onPress={() => navigation.navigate('ShareGroup', { groupId: group.id })}
            />
          )}
          {group.state === 'open' && <InviteButton {...parts} onPress={onInvite} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  lamp: { width: 7, height: 7, backgroundColor: colors.room, borderRadius: radius.round },
  progress: { flex: 1 },
  code: {
    height: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginRight: space.xs,
    paddingHorizontal: 10,
    borderColor: colors.outline,
    borderRadius: radius.m,
    borderWidth: 1,
  },
  highlightedCode: { backgroundColor: colors.room, borderColor: colors.room },
});
