import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FontScaleLimit } from './FontScaleLimit';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Rise } from './Rise';
import { Text } from './Text';
import { colors, COLUMN_WIDTH, MAX_FIXED_FONT_SCALE, radius, space } from './theme';

interface Props {
  visible: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Turn off for a menu of rows that run from edge to edge. */
  padded?: boolean;
  /** Set to false when `children` is a list that scrolls by itself. */
  scrollable?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet(props: Props) {
  const {
    visible,
    title,
    subtitle,
    onClose,
    padded = true,
    scrollable = true,
    footer,
    children,
  } = props;
  const { t } = useTranslation('common');
  const { bottom } = useSafeAreaInsets();
  if (!visible) return null;

  return (
    <Overlay label={title} position="flex-end" onClose={onClose}>
      <Rise style={[styles.sheet, { paddingBottom: bottom }]}>
        <View style={styles.heading}>
          <FontScaleLimit value={MAX_FIXED_FONT_SCALE}>
            <View style={styles.words}>
              <Text role="heading" aria-level={2} variant="lead" numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="small" color="quiet" numberOfLines={2}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
          </FontScaleLimit>
          <IconButton icon="close" label={t('close')} color="quiet" onPress={onClose} />
        </View>
        {scrollable ? (
          <ScrollView
            // Lets a keyboard scroll a sheet that has no controls.
            tabIndex={0}
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, padded && styles.padded]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer ? (
          <View style={styles.footer}>
            <FontScaleLimit value={MAX_FIXED_FONT_SCALE}>{footer}</FontScaleLimit>
          </View>
        ) : null}
      </Rise>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    flexShrink: 1,
    alignSelf: 'center',
    backgroundColor: colors.panel,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.l,
    paddingRight: space.s,
    paddingVertical: space.m,
  },
  words: { flex: 1 },
  content: { paddingBottom: space.l },
  padded: { gap: space.l, paddingHorizontal: space.l },
  footer: { gap: space.s, paddingHorizontal: space.l, paddingTop: space.s, paddingBottom: space.l },
});
