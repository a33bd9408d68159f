import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { space } from '../theme';

const LONGEST_HEADLINE = 14;

interface Props {
  title: string;
  subtitle?: string;
  badge?: ReactNode;
}

/** A song's or an artist's name in lights. */
export function Marquee({ title, subtitle, badge }: Props) {
  return (
    <View style={styles.marquee}>
      <Text
        role="heading"
        aria-level={2}
        variant={title.length > LONGEST_HEADLINE ? 'title' : 'headline'}
      >
        {title}
      </Text>
      <View style={styles.line}>
        {subtitle ? (
          <Text color="quiet" style={styles.subtitle}>
            {subtitle}
          </Text>
        ) : null}
        {badge}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  marquee: { gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
  subtitle: { flexShrink: 1 },
});
