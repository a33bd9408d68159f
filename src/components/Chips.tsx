import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { colors, radius, space, TOUCH_SIZE } from './theme';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value> {
  /** Names the set for screen readers. */
  label?: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function Chips<Value extends string | number>(props: ChoiceProps<Value>) {
  const { label, options, value, onChange } = props;
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.chip, chosen && styles.chosen]}
          >
            <Text variant="smallStrong" color={chosen ? 'ground' : 'text'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  chip: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderColor: colors.outline,
    borderRadius: radius.round,
    borderWidth: 1,
  },
  chosen: { backgroundColor: colors.text, borderColor: colors.text },
});
