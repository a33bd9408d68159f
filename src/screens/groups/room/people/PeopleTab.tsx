import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../../components/Button';
import { ListRow } from '../../../../components/ListRow';
import { Panel } from '../../../../components/Panel';
import { space } from '../../../../components/theme';
import { useIsHost } from '../../../../context/groups/hooks';
import { useRoomState } from '../../../../context/room/hooks';
import type { RoomProps } from '../types';
import { HostTools } from './HostTools';
import { MemberMenu } from './MemberMenu';
import { MemberRow } from './MemberRow';
import { OwnSettings } from './OwnSettings';
import { RenameSheet } from './RenameSheet';

/** A longer member list is collapsed, so that the tools under it need little scrolling. */
const COLLAPSED_MEMBER_COUNT = 15;

interface Props extends RoomProps {
  onInvite: () => void;
  onClosed: () => void;
}

export function PeopleTab({ onInvite, onClosed, ...parts }: Props) {
  const { room, group } = parts;
  const { t } = useTranslation('groups');
  const members = useRoomState(room, state => state.members);
  const ownSeat = useRoomState(room, state => state.seat);
  const isHost = useIsHost(room);
  const [chosenSeat, choose] = useState<number | null>(null);
  const chosen = members.find(member => member.seat === chosenSeat);
  const ChosenDialog = chosenSeat === ownSeat ? RenameSheet : MemberMenu;
  const [isExpanded, setExpanded] = useState(false);
  const visibleMembers = isExpanded ? members : members.slice(0, COLLAPSED_MEMBER_COUNT);
  const isOpen = group.state === 'open';

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        {isOpen && (
          <Button label={t('invite.title')} icon="account-plus" variant="room" onPress={onInvite} />
        )}
        <Panel rows role="group" aria-label={t('members.list')}>
          {visibleMembers.map(member => (
            <MemberRow key={member.seat} {...parts} member={member} onPress={choose} />
          ))}
          {visibleMembers.length < members.length && (
            <ListRow
              icon="chevron-down"
              title={t('members.showAll', { number: members.length })}
              trailing={null}
              onPress={() => setExpanded(true)}
            />
          )}
        </Panel>
        {isOpen && isHost && <HostTools {...parts} onClosed={onClosed} />}
        <OwnSettings {...parts} onRename={() => choose(ownSeat)} />
      </ScrollView>
      {chosen && <ChosenDialog {...parts} member={chosen} onClose={() => choose(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.l, padding: space.l, paddingBottom: space.xl },
});
