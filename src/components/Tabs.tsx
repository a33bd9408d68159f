import { StyleSheet, View } from 'react-native';
import type { ChoiceProps } from './Chips';
import { Text } from './Text';
import { colors, MAX_DENSE_FONT_SCALE, space, TOUCH_SIZE } from './theme';
import { Touchable } from './Touchable';

export function Tabs<Value extends string>(props: ChoiceProps<Value>) {
  const { label, options, value, onChange } = props;
  return (
    <View role="tablist" aria-label={label} style={styles.tabs}>
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            feedback="highlight"
            onPress={() => onChange(option.value)}
            style={[styles.tab, selected && styles.selected]}
          >
            <Text
              variant="strong"
              color={selected ? 'text' : 'quiet'}
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', backgroundColor: colors.ground },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderBottomColor: colors.rule,
    borderBottomWidth: 2,
  },
  selected: { borderBottomColor: colors.text },
});
