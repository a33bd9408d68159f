import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { voterCount } from '../../../../domain/board';
import { CanvasFlag, CanvasScale, CanvasView } from '../../../components/cards/canvas';
import { CanvasText } from '../../../components/cards/CanvasText';
import { EntryLabel } from '../../../components/cards/EntryLabel';
import { InviteCode } from '../../../components/groups/InviteCode';
import { Icon } from '../../../components/Icon';
import { colors } from '../../../components/theme';
import { useLineUp } from '../../../context/catalogue/hooks';
import { useServices } from '../../../context/hooks';
import { useRoomState } from '../../../context/room/hooks';
import type { Room } from '../../../context/room/room';
import type { LabelledEntry } from '../../../types/entry';
import { FloatingReactions } from '../../groups/room/FloatingReactions';
import type { GroupProps } from '../types';
import { BigScreenLayout } from './BigScreenLayout';
import { COLUMN_GAP, CONTENT_WIDTH } from './dimensions';
import { TwoColumnBoard } from './TwoColumnBoard';

const SIDEBAR_WIDTH = 360;
const PANEL_TEXT_WIDTH = SIDEBAR_WIDTH - 40;
const PANEL_TEXT_PROPS = { size: 28, minSize: 18, maxWidth: PANEL_TEXT_WIDTH };

function OnStagePanel({ room, entry }: { room: Room; entry: LabelledEntry }) {
  const { t } = useTranslation('results');
  const voters = useRoomState(room, state => voterCount(state.ballots, entry.key));
  const total = useRoomState(room, state => state.members.length);
  return (
    <CanvasView testID="big-screen-on-stage" style={[styles.panel, styles.onStage]}>
      <CanvasText font="display" color="ground" {...PANEL_TEXT_PROPS}>
        {t('bigScreen.onStage')}
      </CanvasText>
      <CanvasFlag code={entry.nationCode} width={156} />
      <EntryLabel entry={entry} maxWidth={PANEL_TEXT_WIDTH} size={50} color="ground" isCentered />
      <CanvasText font="strong" color="ground" {...PANEL_TEXT_PROPS}>
        {t('bigScreen.scoredBy', { voters, total })}
      </CanvasText>
    </CanvasView>
  );
}

function InvitePanel({ group }: Pick<GroupProps, 'group'>) {
  const { t } = useTranslation('results');
  const { serverUrl } = useServices().device;
  const scale = use(CanvasScale);
  return (
    <CanvasView style={styles.panel}>
      <CanvasText font="strong" {...PANEL_TEXT_PROPS}>
        {t(group.locked ? 'bigScreen.locked' : 'bigScreen.join')}
      </CanvasText>
      {group.locked ? (
        <Icon name="lock" size={120 * scale} color="quiet" />
      ) : (
        <InviteCode code={group.code} serverUrl={serverUrl} size={250 * scale} />
      )}
    </CanvasView>
  );
}

export function OpenGroupView({ room, group }: GroupProps) {
  const { t } = useTranslation('results');
  const scale = use(CanvasScale);
  const onStageEntry = useLineUp(group.showId).find(entry => entry.id === group.onStageEntryId);

  return (
    <BigScreenLayout
      room={room}
      group={group}
      statusText={group.hiddenBoard ? t('bigScreen.hidden') : null}
    >
      <View>
        <TwoColumnBoard
          room={room}
          group={group}
          width={CONTENT_WIDTH - SIDEBAR_WIDTH - COLUMN_GAP}
        />
        <FloatingReactions room={room} scale={2 * scale} />
      </View>
      <CanvasView style={styles.sidebar}>
        {onStageEntry && <OnStagePanel room={room} entry={onStageEntry} />}
        <InvitePanel group={group} />
      </CanvasView>
    </BigScreenLayout>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: SIDEBAR_WIDTH, gap: 20 },
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 14,
    backgroundColor: colors.panel,
    borderRadius: 28,
  },
  onStage: { backgroundColor: colors.twelve },
});
