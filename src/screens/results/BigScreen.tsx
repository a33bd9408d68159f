import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CanvasScale } from '../../components/cards/canvas';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { colors } from '../../components/theme';
import { useServices } from '../../context/hooks';
import { useGroupResult } from '../../context/results/hooks';
import { useRoom, useRoomState } from '../../context/room/hooks';
import type { ScreenProps } from '../../types/navigation';
import { NoRoom } from '../groups/NoRoom';
import { BigScreenLayout } from './bigScreen/BigScreenLayout';
import { ClosedGroupView } from './bigScreen/ClosedGroupView';
import { CANVAS_HEIGHT, CANVAS_WIDTH, MIN_BIG_SCREEN_WIDTH } from './bigScreen/dimensions';
import { OpenGroupView } from './bigScreen/OpenGroupView';
import { ResultLoading } from './ResultLoading';
import type { GroupProps } from './types';
import { useResultNavigation } from './useResultNavigation';

function NarrowWindowNotice({ groupId }: { groupId: string }) {
  const { t } = useTranslation('results');
  const { openRoom } = useResultNavigation(groupId);
  return (
    <Screen header={<Header title={t('bigScreen.title')} />}>
      <EmptyState
        icon="television"
        title={t('bigScreen.narrowTitle')}
        message={t('bigScreen.narrowMessage')}
        action={{ label: t('stillOpen.back'), onPress: openRoom }}
      />
    </Screen>
  );
}

function BigScreenContent({ room, group }: GroupProps) {
  const { device } = useServices();
  const result = useGroupResult(room, group);
  useEffect(() => device.keepAwake(), [device]);

  if (group.state === 'open') return <OpenGroupView room={room} group={group} />;
  if (result) return <ClosedGroupView room={room} group={group} result={result} />;
  return (
    <BigScreenLayout room={room} group={group}>
      <ResultLoading room={room} />
    </BigScreenLayout>
  );
}

/** A 16:9 canvas for a television, scaled to fit the window. */
export function BigScreen({ route }: ScreenProps<'BigScreen'>) {
  const room = useRoom(route.params.groupId);
  const group = useRoomState(room, state => state.group);
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  if (!group) return <NoRoom room={room} />;
  if (width < MIN_BIG_SCREEN_WIDTH) return <NarrowWindowNotice groupId={group.id} />;

  // The canvas is centered, so the larger inset applies to both sides.
  const safeWidth = width - 2 * Math.max(insets.left, insets.right);
  const safeHeight = height - 2 * Math.max(insets.top, insets.bottom);
  return (
    <View style={styles.window}>
      <CanvasScale value={Math.min(safeWidth / CANVAS_WIDTH, safeHeight / CANVAS_HEIGHT)}>
        <BigScreenContent key={group.id} room={room} group={group} />
      </CanvasScale>
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.ground,
  },
});
