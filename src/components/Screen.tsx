import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FontScaleLimit } from './FontScaleLimit';
import { colors, COLUMN_WIDTH, MAX_DENSE_FONT_SCALE, MAX_FIXED_FONT_SCALE, space } from './theme';

// Leaves room under the focused field for its error.
const FIELD_CLEARANCE = 56;

interface Props {
  /** `fixed` is for a screen that brings its own list; `form` keeps clear of the keyboard. */
  variant?: 'scroll' | 'fixed' | 'form';
  header?: ReactNode;
  /** Buttons that stay under the content. */
  footer?: ReactNode;
  /** A panel from edge to edge that reaches under the home bar, such as the score pad. */
  dock?: ReactNode;
  padded?: boolean;
  /** Fills a wide window instead of keeping a readable column. */
  wide?: boolean;
  children?: ReactNode;
  testID?: string;
}

export function Screen(props: Props) {
  const { variant = 'scroll', padded = variant !== 'fixed' } = props;
  const { header, footer, dock, wide, children, testID } = props;
  const { top, left, right, bottom } = useSafeAreaInsets();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = aboveTabBar ? 0 : bottom;
  const [footerHeight, setFooterHeight] = useState(0);

  const scrolling = {
    contentContainerStyle: [styles.content, padded && styles.padded],
    keyboardShouldPersistTaps: 'handled',
    children,
  } as const;

  return (
    <View
      testID={testID}
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={[styles.fill, !wide && styles.column]}>
        <FontScaleLimit value={MAX_DENSE_FONT_SCALE}>{header}</FontScaleLimit>
        {variant === 'fixed' && (
          <View style={[styles.fill, padded && styles.padded]}>{children}</View>
        )}
        {variant === 'scroll' && <ScrollView {...scrolling} />}
        {variant === 'form' && (
          <KeyboardAwareScrollView bottomOffset={footerHeight + FIELD_CLEARANCE} {...scrolling} />
        )}
        <FontScaleLimit value={MAX_FIXED_FONT_SCALE}>
          {footer && variant === 'form' ? (
            <KeyboardStickyView
              offset={{ opened: bottomInset }}
              onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
              style={styles.footer}
            >
              {footer}
            </KeyboardStickyView>
          ) : null}
          {footer && variant !== 'form' ? <View style={styles.footer}>{footer}</View> : null}
        </FontScaleLimit>
        <View style={[Boolean(dock) && styles.dock, { paddingBottom: bottomInset }]}>{dock}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, paddingBottom: space.xl },
  padded: { gap: space.l, paddingHorizontal: space.l, paddingTop: space.s },
  footer: {
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    backgroundColor: colors.ground,
    borderTopColor: colors.rule,
    borderTopWidth: 1,
  },
  dock: { backgroundColor: colors.panel, borderTopColor: colors.outline, borderTopWidth: 1 },
});
