import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { space } from './theme';
import { useGoBack } from './useGoBack';

interface Props {
  title: string;
  subtitle?: ReactNode;
  /** Shown unless the screen is one of the tabs. */
  back?: boolean;
  onBack?: () => void;
  actions?: ReactNode;
}

export function Header({ title, subtitle, back, onBack, actions }: Props) {
  const { t } = useTranslation('common');
  const goBack = useGoBack();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const showsBack = back ?? !isTab;

  return (
    <View style={[styles.header, isTab && styles.tab, showsBack && styles.withBack]}>
      {showsBack && <IconButton icon="arrow-left" label={t('back')} onPress={onBack ?? goBack} />}
      <View style={styles.words}>
        <Text
          role="heading"
          variant={isTab ? 'headline' : 'figure'}
          numberOfLines={1}
          // A tab's title is already large, and scaling would only truncate it.
          allowFontScaling={!isTab}
        >
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="small" color="quiet" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.l,
    paddingRight: space.s,
    paddingVertical: space.xs,
  },
  tab: { minHeight: 64 },
  withBack: { paddingLeft: space.xs },
  words: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
