import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Flag } from '../../../components/Flag';
import { Text } from '../../../components/Text';
import { colors, MAX_FIXED_FONT_SCALE, space, TOUCH_SIZE } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useFormat } from '../../../components/useFormat';
import { useRanking } from '../../../context/groups/hooks';
import type { RoomProps } from './types';

const LEADER_COUNT = 3;
const quietLine = {
  variant: 'small',
  color: 'quiet',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE,
} as const;

interface StripProps {
  label?: string;
  onPress: () => void;
  children: ReactNode;
}

function Strip({ label, onPress, children }: StripProps) {
  const { t } = useTranslation('groups');
  return (
    <Touchable
      testID="leaders"
      feedback="highlight"
      aria-label={label}
      onPress={onPress}
      style={styles.strip}
    >
      <Text {...quietLine}>{t('board.room')}</Text>
      <View style={styles.places}>{children}</View>
    </Touchable>
  );
}

/** The room's top three. It is there before the first score too, so that the list never jumps. */
export function Leaders({ room, group, entries, onPress }: RoomProps & { onPress: () => void }) {
  const { t } = useTranslation('groups');
  const format = useFormat();
  const leaders = useRanking(room, entries).slice(0, LEADER_COUNT);

  if (group.hiddenBoard || leaders.length === 0) {
    return (
      <Strip onPress={onPress}>
        <Text {...quietLine} align="right" style={styles.instead}>
          {t(group.hiddenBoard ? 'board.hiddenShort' : 'board.noLeaders')}
        </Text>
      </Strip>
    );
  }

  const spoken = leaders.map(({ entry, mean }) => `${entry.nationName} ${format.mean(mean)}`);
  return (
    <Strip label={t('board.leaders', { leaders: format.list(spoken) })} onPress={onPress}>
      {leaders.map(({ entry, mean }) => (
        <View key={entry.id} style={styles.leader}>
          <Flag code={entry.nationCode} width={24} />
          <Text variant="figureSmall" color="room" maxFontSizeMultiplier={1.15}>
            {format.mean(mean)}
          </Text>
        </View>
      ))}
    </Strip>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    backgroundColor: colors.panel,
  },
  places: { flex: 1, flexDirection: 'row' },
  instead: { flex: 1 },
  leader: {
    width: `${100 / LEADER_COUNT}%`,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
  },
});
