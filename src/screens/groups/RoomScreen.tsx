import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { hasNoSeat } from '../../context/groups/groups';
import { useListedRoom } from '../../context/groups/hooks';
import { useRoomState } from '../../context/room/hooks';
import type { Room } from '../../context/room/room';
import type { ScreenProps } from '../../types/navigation';
import { SignInGate } from '../account/SignInGate';
import { RoomView } from './room/RoomView';
import { useRoomTab } from './room/useRoomTab';

function WhyNoRoom({ room }: { room: Room }) {
  const { t } = useTranslation(['groups', 'errors']);
  const navigation = useNavigation();
  const failure = useRoomState(room, state => state.failure);
  if (!failure) return <LoadingState message={t('room.opening')} />;

  return hasNoSeat(failure) ? (
    <EmptyState
      icon="sofa-outline"
      title={t(failure.code === 'removed' ? 'errors:removed' : 'errors:not_member')}
      message={t('room.noSeat')}
      action={{
        label: t('room.backToGroups'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Groups' }, { pop: true }),
      }}
    />
  ) : (
    <ErrorState
      offline={failure.code === 'offline'}
      message={t(`errors:${failure.code}`)}
      onRetry={() => void room.refresh()}
    />
  );
}

function OneRoom({ groupId }: { groupId: string }) {
  const { t } = useTranslation('groups');
  const room = useListedRoom(groupId);
  const group = useRoomState(room, state => state.group);
  const [tab, setTab] = useRoomTab(room);

  // A stored room stays usable while its token is refused: scores wait until the next sign-in.
  if (group) return <RoomView room={room} group={group} tab={tab} onTab={setTab} />;
  return (
    <SignInGate title={t('room.title')} reason={t('room.signIn')}>
      <Screen header={<Header title={t('room.title')} />}>
        <WhyNoRoom room={room} />
      </Screen>
    </SignInGate>
  );
}

export function RoomScreen({ route }: ScreenProps<'Room'>) {
  return <OneRoom key={route.params.groupId} groupId={route.params.groupId} />;
}
