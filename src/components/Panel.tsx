import { Children, isValidElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, space } from './theme';

interface Props extends ViewProps {
  /** Holds rows: no padding, and a rule between children. */
  rows?: boolean;
}

export function Panel({ rows, style, children, ...rest }: Props) {
  return (
    <View style={[styles.panel, !rows && styles.padded, style]} {...rest}>
      {rows
        ? Children.toArray(children).map((row, index) => (
            <View key={isValidElement(row) ? row.key : index} style={index > 0 && styles.ruled}>
              {row}
            </View>
          ))
        : children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden', backgroundColor: colors.panel, borderRadius: radius.l },
  padded: { gap: space.m, padding: space.l },
  ruled: { borderTopColor: colors.rule, borderTopWidth: 1 },
});
