import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { TOP_SCORE } from '../../domain/scoring';
import type { LabelledEntry } from '../types/entry';
import { Flag } from './Flag';
import { IconButton } from './IconButton';
import { Lamps } from './Lamps';
import { ScoreKeys } from './ScoreKeys';
import { Text } from './Text';
import { colors, space, TOUCH_SIZE } from './theme';
import { Touchable } from './Touchable';

const NARROW_WIDTH = 360;
const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: 1.15 };

interface Props {
  entry: LabelledEntry;
  value: number | null | undefined;
  /** Called only when the score changes; `null` clears it. */
  onScore: (value: number | null) => void;
  onHaptic?: () => void;
  /** Left out at either end of the list. */
  onPrevious?: () => void;
  onNext?: () => void;
  onNote?: () => void;
  hasNote?: boolean;
  disabled?: boolean;
  onDisabledPress?: () => void;
}

export const ScorePad = memo(function ScorePad(props: Props) {
  const { entry, value, onScore, onHaptic, onPrevious, onNext } = props;
  const { onNote, hasNote, disabled, onDisabledPress } = props;
  const { t } = useTranslation('common');
  const narrow = useWindowDimensions().width < NARROW_WIDTH;
  const crowded = narrow && Boolean(onNote);
  const [twelvesGiven, setTwelvesGiven] = useState(0);

  function pick(score: number) {
    if (disabled || score === value) return;
    onScore(score);
    onHaptic?.();
    if (score === TOP_SCORE) setTwelvesGiven(count => count + 1);
  }

  return (
    <View testID="score-pad" style={styles.pad}>
      <View style={styles.header}>
        <Flag code={entry.nationCode} width={crowded ? 24 : 33} />
        <View style={styles.words}>
          <Text variant={crowded ? 'smallStrong' : 'strong'} {...oneLine}>
            {entry.nationName}
          </Text>
          <Text variant="small" color="quiet" {...oneLine}>
            {entry.song}
          </Text>
        </View>
        {onNote && (
          <IconButton
            icon={hasNote ? 'note-text' : 'note-edit-outline'}
            color={hasNote ? 'mine' : 'quiet'}
            label={t('score.note')}
            onPress={onNote}
          />
        )}
        <ClearButton
          iconOnly={narrow}
          disabled={disabled || !value}
          onPress={() => onScore(null)}
        />
        <IconButton
          icon="chevron-left"
          label={t('score.previous')}
          disabled={!onPrevious}
          onPress={onPrevious}
        />
        <IconButton
          icon="chevron-right"
          label={t('score.next')}
          disabled={!onNext}
          onPress={onNext}
        />
      </View>
      <View>
        <ScoreKeys
          label={t('score.pad', { nation: entry.nationName, song: entry.song })}
          value={value}
          disabled={disabled}
          onPick={pick}
        />
        {disabled && (
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onDisabledPress}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View style={styles.footlights}>
        {twelvesGiven > 0 && <Lamps key={twelvesGiven} motion="flash" />}
      </View>
    </View>
  );
});

function ClearButton(props: { iconOnly: boolean; disabled: boolean; onPress: () => void }) {
  const { iconOnly, ...button } = props;
  const { t } = useTranslation('common');
  const label = t('score.clear');
  if (iconOnly)
    return <IconButton icon="backspace-outline" color="quiet" label={label} {...button} />;
  return (
    <Touchable style={[styles.clear, button.disabled && styles.disabled]} {...button}>
      <Text variant="smallStrong" color="quiet" align="center" {...oneLine}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pad: { paddingHorizontal: space.m, paddingBottom: space.m, backgroundColor: colors.panel },
  header: { height: 52, flexDirection: 'row', alignItems: 'center', marginRight: -space.s },
  words: { flex: 1, marginLeft: space.s },
  clear: {
    minWidth: TOUCH_SIZE,
    height: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space.s,
  },
  disabled: { opacity: 0.3 },
  footlights: { position: 'absolute', bottom: 2, alignSelf: 'center', pointerEvents: 'none' },
});
