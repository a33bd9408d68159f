import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../components/useFormat';
import { useSeatName } from '../../../context/groups/hooks';
import type { Reveal } from '../../../context/results/useReveal';
import { useRoomState } from '../../../context/room/hooks';
import type { Room } from '../../../context/room/room';
import type { ResultRow } from '../../../types/results';
import { useResultFormat } from '../useResultFormat';

export interface RevealProps {
  room: Room;
  reveal: Reveal;
}

/** The reveal's texts, shared by the phone layout and the big screen. */
export function useRevealLabels({ room, reveal }: RevealProps) {
  const { t } = useTranslation('results');
  const format = useFormat();
  const { formatNames } = useResultFormat();
  const getSeatName = useSeatName(room);
  const host = useRoomState(room, state => state.members.find(member => member.isHost));

  function getStatusText(): string | null {
    if (reveal.isFinished) return null;
    if (reveal.mode === 'leader') return t('reveal.leading');
    if (reveal.mode === 'follower' && host) {
      return t('reveal.following', { name: getSeatName(host.seat) });
    }
    return reveal.isHostDisconnected ? t('reveal.hostAway') : null;
  }

  function getNextButtonLabel(): string {
    if (reveal.mode === 'follower') return t('reveal.ownPace');
    if (reveal.nextPlace === 1) return t('reveal.nextWinner');
    return t('reveal.next', { place: format.ordinal(reveal.nextPlace) });
  }

  function formatPlace({ place }: ResultRow): string {
    return place === 1 ? t('winner') : t('reveal.place', { place: format.ordinal(place) });
  }

  function formatTwelves({ twelveSeats }: ResultRow, maxNameCount?: number): string {
    if (twelveSeats.length === 0) return t('reveal.noTwelves');
    const names = formatNames(twelveSeats.map(getSeatName), maxNameCount);
    return t('reveal.twelveFrom', { names });
  }

  return {
    statusText: getStatusText(),
    nextButtonLabel: getNextButtonLabel(),
    formatPlace,
    formatTwelves,
  };
}
