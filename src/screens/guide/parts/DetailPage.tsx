import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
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
  /** When it changes, the page scrolls to the start of the tab's content. */
  selectedTab: string;
  children?: ReactNode;
}

export function DetailPage({ intro, tabs, selectedTab, children, ...header }: Props) {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const introHeight = useRef(0);
  const previousTab = useRef(selectedTab);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (selectedTab === previousTab.current) return;
    previousTab.current = selectedTab;
    scrollView.current?.scrollTo({ y: introHeight.current, animated: !isMotionReduced });
  }, [isMotionReduced, selectedTab]);

  return (
    <Screen variant="fixed" header={<Header {...header} />}>
      <ScrollView ref={scrollView} stickyHeaderIndices={[1]}>
        <View
          onLayout={event => (introHeight.current = event.nativeEvent.layout.height)}
          style={styles.intro}
        >
          {intro}
        </View>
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
