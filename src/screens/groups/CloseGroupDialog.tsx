import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { colors, radius, space } from '../../components/theme';
import { useLineUp } from '../../context/catalogue/hooks';
import { useGroupTitle, useSeatName } from '../../context/groups/hooks';
import { progressOf } from '../../context/groups/progress';
import { useRoomState } from '../../context/room/hooks';
import { ConfirmAction } from './ConfirmAction';
import type { RoomProps } from './room/types';

const MOST_NAMED = 6;

type Subject = Omit<RoomProps, 'entries'>;

function Unfinished({ room, group }: Subject) {
  const { t } = useTranslation('groups');
  const entries = useLineUp(group.showId);
  const ballots = useRoomState(room, state => state.ballots);
  const nameOf = useSeatName(room);
  const unfinished = useRoomState(room, state => state.members)
    .map(({ seat }) => ({ seat, ...progressOf(ballots, seat, entries) }))
    .filter(({ scored, total }) => scored < total);
  const count = unfinished.length;

  return (
    <View testID="unfinished" style={styles.box}>
      <Text variant="smallStrong" color={count > 0 ? 'mine' : 'room'}>
        {count > 0 ? t('close.unfinished', { count }) : t('close.allFinished')}
      </Text>
      {unfinished.slice(0, MOST_NAMED).map(({ seat, ...progress }) => (
        <View key={seat} accessible style={styles.member}>
          <Text variant="small" numberOfLines={1} style={styles.name}>
            {nameOf(seat)}
          </Text>
          <Text variant="small" color="quiet">
            {t('room.progress', progress)}
          </Text>
        </View>
      ))}
      {count > MOST_NAMED && (
        <Text variant="small" color="quiet">
          {t('close.more', { count: count - MOST_NAMED })}
        </Text>
      )}
    </View>
  );
}

interface Props extends Subject {
  onClosed: () => void;
  onCancel: () => void;
}

export function CloseGroupDialog({ room, group, onClosed, onCancel }: Props) {
  const { t } = useTranslation('groups');
  return (
    <ConfirmAction
      title={t('close.title', { title: useGroupTitle(group) })}
      message={t('close.message')}
      confirmLabel={t('close.action')}
      destructive
      action={room.close}
      onDone={onClosed}
      onCancel={onCancel}
    >
      <Unfinished room={room} group={group} />
    </ConfirmAction>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.xs, padding: space.m, backgroundColor: colors.key, borderRadius: radius.m },
  member: { flexDirection: 'row', gap: space.s },
  name: { flex: 1 },
});
