import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { hasNoSeat } from '../../context/groups/groups';
import { useRoomState } from '../../context/room/hooks';
import type { Room } from '../../context/room/room';
import { SignInGate } from '../account/SignInGate';

function RoomLoadStatus({ room }: { room: Room }) {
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

/** The screen for a `room` whose group is not loaded: sign-in prompt, spinner or load error. */
export function NoRoom({ room }: { room: Room }) {
  const { t } = useTranslation('groups');
  return (
    <SignInGate title={t('room.title')} reason={t('room.signIn')}>
      <Screen header={<Header title={t('room.title')} />}>
        <RoomLoadStatus room={room} />
      </Screen>
    </SignInGate>
  );
}
