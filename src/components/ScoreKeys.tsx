import { useRef, type ComponentRef } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SCORE_VALUES, TOP_SCORE } from '../../domain/scoring';
import { Text } from './Text';
import { colors, radius, type ColorName } from './theme';
import { Touchable } from './Touchable';

const KEYS_PER_ROW = 6;
const ROWS = [SCORE_VALUES.slice(0, KEYS_PER_ROW), SCORE_VALUES.slice(KEYS_PER_ROW)];
const ARROW_STEPS: Record<string, number | undefined> = {
  ArrowLeft: -1,
  ArrowRight: 1,
  ArrowUp: -KEYS_PER_ROW,
  ArrowDown: KEYS_PER_ROW,
};

interface Props {
  label: string;
  value: number | null | undefined;
  disabled?: boolean;
  onPick: (value: number) => void;
}

export function ScoreKeys({ label, value, disabled, onPick }: Props) {
  const keys = useRef(new Map<number, ComponentRef<typeof View> | null>());

  const followArrows =
    (from: number): ViewProps['onKeyDown'] =>
    event => {
      const target = from + (ARROW_STEPS[event.nativeEvent.key] ?? 0);
      if (target === from || !keys.current.has(target)) return;
      event.preventDefault();
      keys.current.get(target)?.focus();
      onPick(target);
    };

  return (
    <View role="radiogroup" aria-label={label} style={[styles.keys, disabled && styles.disabled]}>
      {ROWS.map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map(score => (
            <Touchable
              key={score}
              ref={key => void keys.current.set(score, key)}
              role="radio"
              aria-checked={score === value}
              disabled={disabled}
              onPress={() => onPick(score)}
              onKeyDown={followArrows(score)}
              style={[
                styles.key,
                score === TOP_SCORE && styles.twelve,
                score === value && (score === TOP_SCORE ? styles.chosenTwelve : styles.chosen),
              ]}
            >
              <Text variant="title" color={inkOf(score, value)} maxFontSizeMultiplier={1.2}>
                {score}
              </Text>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

function inkOf(score: number, chosen: Props['value']): ColorName {
  if (score === chosen) return 'ground';
  return score === TOP_SCORE ? 'twelve' : 'text';
}

const styles = StyleSheet.create({
  keys: { gap: 6 },
  row: { flexDirection: 'row', gap: 6 },
  key: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.key,
    borderColor: colors.outline,
    borderRadius: radius.m,
    borderWidth: 1,
  },
  twelve: { borderColor: colors.twelve, borderRadius: radius.round },
  chosen: { backgroundColor: colors.mine, borderColor: colors.mine },
  chosenTwelve: { backgroundColor: colors.twelve },
  disabled: { opacity: 0.4 },
});
