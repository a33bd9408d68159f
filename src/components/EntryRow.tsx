import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { LabelledEntry } from '../types/entry';
import { Badge } from './Badge';
import { Flag } from './Flag';
import { Text } from './Text';
import { colors, MAX_FIXED_FONT_SCALE, space } from './theme';
import { Touchable } from './Touchable';

const BASE_HEIGHT = 64;
const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE };

/** Every row is this high, rule included, so that a list can scroll to one it has not drawn. */
export function useEntryRowHeight() {
  const { fontScale } = useWindowDimensions();
  return fontScale > 1.2 ? BASE_HEIGHT + space.m : BASE_HEIGHT;
}

interface Props {
  entry: LabelledEntry;
  /** The number in front: the running order unless given. `null` removes the column. */
  position?: number | string | null;
  /** Replaces the line with song and artist. */
  detail?: ReactNode;
  selected?: boolean;
  trailing?: ReactNode;
  onPress?: (entry: LabelledEntry) => void;
  'aria-label'?: string;
  testID?: string;
}

export const EntryRow = memo(function EntryRow({
  entry,
  position = entry.runningOrder,
  detail = `${entry.song} · ${entry.artistName}`,
  selected,
  trailing,
  onPress,
  ...rest
}: Props) {
  const { t } = useTranslation('common');
  const style = [styles.row, { height: useEntryRowHeight() }, selected && styles.selected];
  const content = (
    <>
      {selected && <View style={styles.pointer} />}
      {position !== null && (
        <Text variant="figureSmall" color="quiet" align="right" style={styles.position}>
          {position}
        </Text>
      )}
      <Flag code={entry.nationCode} />
      <View style={styles.words}>
        <Text variant="strong" {...oneLine}>
          {entry.nationName}
        </Text>
        <View style={styles.detail}>
          {entry.status !== 'competing' && <Badge label={t(entry.status)} color="danger" />}
          {typeof detail === 'string' ? (
            <Text variant="small" color="quiet" style={styles.words} {...oneLine}>
              {detail}
            </Text>
          ) : (
            detail
          )}
        </View>
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable
      feedback="highlight"
      // ARIA forbids `aria-selected` on a button; iOS and Android do not support `aria-current`.
      {...(Platform.OS === 'web' ? { 'aria-current': selected } : { 'aria-selected': selected })}
      onPress={() => onPress(entry)}
      style={style}
      {...rest}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={style} {...rest}>
      {content}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.m,
    borderBottomColor: colors.panel,
    borderBottomWidth: 1,
  },
  selected: { backgroundColor: colors.key },
  pointer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 4,
    backgroundColor: colors.mine,
  },
  position: { minWidth: 27 },
  words: { flex: 1 },
  detail: { minHeight: 19, flexDirection: 'row', alignItems: 'center', gap: 6, overflow: 'hidden' },
});
