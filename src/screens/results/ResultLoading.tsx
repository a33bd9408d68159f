import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { useRoomState } from '../../context/room/hooks';
import type { Room } from '../../context/room/room';

/** Shown between the `closed` event and the arrival of the final ballots. */
export function ResultLoading({ room }: { room: Room }) {
  const { t } = useTranslation('results');
  const isDisconnected = useRoomState(room, state => state.connection === 'reconnecting');
  return isDisconnected ? (
    <ErrorState offline message={t('countingOffline')} onRetry={() => void room.refresh()} />
  ) : (
    <LoadingState message={t('counting')} />
  );
}
