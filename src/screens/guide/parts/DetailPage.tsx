import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { space } from '../../../components/theme';

interface Props {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Scrolls away, while the tabs under it stay in view. */
  intro: ReactNode;
  tabs?: ReactNode;
  children?: ReactNode;
}

export function DetailPage({ intro, tabs, children, ...header }: Props) {
  return (
    <Screen variant="fixed" header={<Header {...header} />}>
      <ScrollView stickyHeaderIndices={[1]}>
        <View style={styles.intro}>{intro}</View>
        <View>{tabs}</View>
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.l, paddingHorizontal: space.l, paddingVertical: space.s },
  content: { paddingBottom: space.l },
});
