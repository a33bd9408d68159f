import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Emoji } from '../../../../domain/groups/reactions';
import { ReactionBar } from '../../../components/groups/ReactionBar';
import { Screen } from '../../../components/Screen';
import { useLineUp } from '../../../context/catalogue/hooks';
import { usePreference, useServices } from '../../../context/hooks';
import { SignInAgainNotice } from '../../account/SignInAgainNotice';
import { GroupScorecard } from '../../results/GroupScorecard';
import { useResultNavigation } from '../../results/useResultNavigation';
import { BoardTab } from './BoardTab';
import { ClosedNotice } from './ClosedNotice';
import { FloatingReactions } from './FloatingReactions';
import { InviteSheet } from './InviteSheet';
import { LateScores } from './LateScores';
import { PeopleTab } from './people/PeopleTab';
import { RoomHeader } from './RoomHeader';
import { RoomPad } from './RoomPad';
import { RoomTabs } from './RoomTabs';
import { ScoresTab } from './ScoresTab';
import type { RoomProps } from './types';
import type { RoomTab } from './useRoomTab';
import { useSelectedEntry } from './useSelectedEntry';

function useKeepAwake(isOpen: boolean) {
  const { device } = useServices();
  const isEnabled = usePreference('keepAwake') && isOpen;
  useEffect(() => (isEnabled ? device.keepAwake() : undefined), [device, isEnabled]);
}

interface Props extends Omit<RoomProps, 'entries'> {
  tab: RoomTab;
  onTab: (tab: RoomTab) => void;
}

export function RoomView({ room, group, tab, onTab }: Props) {
  const { t } = useTranslation('groups');
  const { toasts } = useServices();
  const { openReveal } = useResultNavigation(group.id);
  const parts = { room, group, entries: useLineUp(group.showId) };
  const [selected, select] = useSelectedEntry(parts);
  const [isInviting, setInviting] = useState(false);
  const invite = () => setInviting(true);
  const openBoard = () => onTab('board');
  const isOpen = group.state === 'open';
  const showsScorecard = !isOpen && tab === 'board';
  useKeepAwake(isOpen);

  function watchReveal() {
    // The reveal pops back to this screen, which must then show the scorecard.
    openBoard();
    openReveal();
  }

  function sendReaction(emoji: Emoji) {
    const outcome = room.react(emoji, group.onStageEntryId ?? selected?.id);
    if (outcome === 'offline') toasts.show(t('reactions.offline'));
  }

  const pad = tab === 'scores' && selected && (
    <RoomPad {...parts} entry={selected} onSelect={select} />
  );

  return (
    <Screen
      variant="fixed"
      testID="room"
      header={
        <>
          <RoomHeader {...parts} offersShare={!isOpen && !showsScorecard} onInvite={invite} />
          <RoomTabs room={room} isOpen={isOpen} value={tab} onChange={onTab} />
          <SignInAgainNotice banner />
          {!isOpen && (
            <ClosedNotice {...parts} offersReveal={!showsScorecard} onReveal={watchReveal} />
          )}
          {!isOpen && <LateScores {...parts} />}
        </>
      }
      dock={
        (isOpen || pad) && (
          <>
            {isOpen && <ReactionBar onReact={sendReaction} />}
            {pad}
          </>
        )
      }
    >
      {tab === 'scores' && (
        <ScoresTab {...parts} selected={selected} onSelect={select} onOpenBoard={openBoard} />
      )}
      {tab === 'board' && (isOpen ? <BoardTab {...parts} /> : <GroupScorecard room={room} />)}
      {/* The key dismisses open sheets on closing, so that iOS can present the late scores. */}
      {tab === 'people' && (
        <PeopleTab key={group.state} {...parts} onInvite={invite} onClosed={openBoard} />
      )}
      {isOpen && <FloatingReactions room={room} />}
      {isOpen && isInviting && <InviteSheet {...parts} onClose={() => setInviting(false)} />}
    </Screen>
  );
}
