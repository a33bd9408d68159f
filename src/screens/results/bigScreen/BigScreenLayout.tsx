import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CanvasView } from '../../../components/cards/canvas';
import { CanvasText } from '../../../components/cards/CanvasText';
import { Logo } from '../../../components/cards/Logo';
import { IconButton } from '../../../components/IconButton';
import { useLabels } from '../../../context/catalogue/hooks';
import { useGroupTitle } from '../../../context/groups/hooks';
import { useRoomState } from '../../../context/room/hooks';
import type { GroupProps } from '../types';
import { useResultNavigation } from '../useResultNavigation';
import {
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  COLUMN_GAP,
  CONTENT_HEIGHT,
  FOOTER_HEIGHT,
  HEADER_HEIGHT,
  HORIZONTAL_MARGIN,
} from './dimensions';

interface Props extends GroupProps {
  statusText?: string | null;
  /** Buttons for the footer. */
  actions?: ReactNode;
  children: ReactNode;
}

export function BigScreenLayout({ room, group, statusText, actions, children }: Props) {
  const { t } = useTranslation('results');
  const { openRoom } = useResultNavigation(group.id);
  const title = useGroupTitle(group);
  const showName = useLabels().showOfYear(group.showId);
  const memberCount = useRoomState(room, state => state.members.length);
  const isReconnecting = useRoomState(room, state => state.connection === 'reconnecting');
  const membersText = t('bigScreen.members', { count: memberCount });
  const footerText = isReconnecting ? t('bigScreen.reconnecting') : statusText;

  return (
    <CanvasView testID="big-screen" style={styles.canvas}>
      <CanvasView style={[styles.bar, { height: HEADER_HEIGHT }]}>
        <CanvasView style={styles.fill}>
          <CanvasText role="heading" font="display" size={52} minSize={24} maxWidth={1200}>
            {title}
          </CanvasText>
        </CanvasView>
        <CanvasText size={32} minSize={22} maxWidth={560} color="quiet">
          {group.title ? `${showName} · ${membersText}` : membersText}
        </CanvasText>
      </CanvasView>
      <CanvasView style={styles.content}>{children}</CanvasView>
      <CanvasView style={[styles.bar, { height: FOOTER_HEIGHT }]}>
        <Logo />
        <CanvasView aria-live="polite" style={styles.status}>
          {footerText ? (
            <CanvasText
              size={28}
              minSize={18}
              maxWidth={640}
              color={isReconnecting ? 'mine' : 'quiet'}
            >
              {footerText}
            </CanvasText>
          ) : null}
        </CanvasView>
        {actions}
        <IconButton
          icon="fullscreen-exit"
          color="quiet"
          label={t('bigScreen.exit')}
          onPress={openRoom}
        />
      </CanvasView>
    </CanvasView>
  );
}

const styles = StyleSheet.create({
  canvas: { width: CANVAS_WIDTH, height: CANVAS_HEIGHT, paddingHorizontal: HORIZONTAL_MARGIN },
  bar: { flexDirection: 'row', alignItems: 'center', gap: 20 },
  content: { height: CONTENT_HEIGHT, flexDirection: 'row', gap: COLUMN_GAP },
  status: { flex: 1, alignItems: 'flex-end' },
  fill: { flex: 1 },
});
