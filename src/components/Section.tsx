import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from './Button';
import { Text } from './Text';
import { space } from './theme';

interface Props {
  title: string;
  action?: Action;
  /** Indents the title, for rows that run from edge to edge. */
  inset?: boolean;
  children?: ReactNode;
}

export function Section({ title, action, inset, children }: Props) {
  return (
    <View style={styles.section}>
      <View style={[styles.heading, inset && styles.inset]}>
        <Text role="heading" aria-level={2} variant="figure" style={styles.title}>
          {title}
        </Text>
        {action && <Button {...action} variant="quiet" compact style={styles.action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.m, paddingTop: space.s },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  inset: { paddingHorizontal: space.l },
  title: { flex: 1 },
  // Keeps the full touch target without making this heading taller than the others.
  action: { marginVertical: -11, marginRight: -space.m },
});
