import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { colors, MAX_FIXED_FONT_SCALE, radius, space } from '../theme';

interface Figure {
  label: string;
  /** Null where it is not known. */
  value: string | number | null;
  highlighted?: boolean;
}

export function Figures({ figures, columns }: { figures: Figure[]; columns: 2 | 3 }) {
  return (
    <View style={styles.grid}>
      {figures.map(({ label, value, highlighted }) => (
        <View
          key={label}
          accessible
          testID="figure"
          style={[styles.figure, columns === 2 ? styles.half : styles.third]}
        >
          <Text
            variant={columns === 2 ? 'headline' : 'title'}
            color={highlighted ? 'mine' : 'text'}
            align="center"
          >
            {value ?? '–'}
          </Text>
          <Text
            variant="small"
            color="quiet"
            align="center"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radius.l,
  },
  figure: {
    flexGrow: 1,
    paddingHorizontal: 2,
    paddingVertical: space.m,
    backgroundColor: colors.panel,
  },
  half: { flexBasis: '40%' },
  third: { flexBasis: '30%' },
});
