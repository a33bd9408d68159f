import { useTranslation } from 'react-i18next';
import { Tabs } from '../../../components/Tabs';
import { useRoomState } from '../../../context/room/hooks';
import type { Room } from '../../../context/room/room';
import type { RoomTab } from './useRoomTab';

interface Props {
  room: Room;
  isOpen: boolean;
  value: RoomTab;
  onChange: (tab: RoomTab) => void;
}

export function RoomTabs({ room, isOpen, value, onChange }: Props) {
  const { t } = useTranslation('groups');
  const memberCount = useRoomState(room, state => state.members.length);
  return (
    <Tabs
      options={[
        { value: 'scores', label: t('room.myScores') },
        { value: 'board', label: t(isOpen ? 'room.board' : 'room.scorecard') },
        { value: 'people', label: t('room.people', { number: memberCount }) },
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
