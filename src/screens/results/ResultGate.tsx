import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useGroupTitle } from '../../context/groups/hooks';
import { useGroupResult } from '../../context/results/hooks';
import { useRoom, useRoomState } from '../../context/room/hooks';
import { NoRoom } from '../groups/NoRoom';
import { ResultLoading } from './ResultLoading';
import type { GroupProps, ResultProps } from './types';
import { useResultNavigation } from './useResultNavigation';

interface Props {
  component: ComponentType<ResultProps>;
}

function LoadedGroupGate({ room, group, component: Component }: GroupProps & Props) {
  const { t } = useTranslation('results');
  const title = useGroupTitle(group);
  const result = useGroupResult(room, group);
  const { openRoom } = useResultNavigation(group.id);
  if (result) return <Component room={room} group={group} result={result} />;

  return (
    <Screen header={<Header title={title} />}>
      {group.state === 'closed' ? (
        <ResultLoading room={room} />
      ) : (
        <EmptyState
          icon="timer-sand"
          title={t('stillOpen.title')}
          message={t('stillOpen.message')}
          action={{ label: t('stillOpen.back'), onPress: openRoom }}
        />
      )}
    </Screen>
  );
}

/** Renders `component` once the group has a result, and a status screen until then. */
export function ResultGate({ groupId, component }: Props & { groupId: string }) {
  const room = useRoom(groupId);
  const group = useRoomState(room, state => state.group);
  if (!group) return <NoRoom room={room} />;
  return <LoadedGroupGate key={groupId} room={room} group={group} component={component} />;
}
