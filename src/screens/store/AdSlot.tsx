import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../components/theme';
import { useOnline, useServices } from '../../context/hooks';
import { isAdFree } from '../../context/purchases/holdings';
import { useAdConsent, useStanding } from '../../context/purchases/hooks';

function useSlot(bottomInset: number) {
  const { t } = useTranslation('store');
  const { ads } = useServices().device;
  const isFocused = useIsFocused();
  const isOnline = useOnline();
  const standing = useStanding();
  const { canRequestAds } = useAdConsent(isFocused);
  const [height, setHeight] = useState(0);
  if (!ads || !canRequestAds || !isOnline || isAdFree(standing)) return { isFilled: false };

  const isFilled = height > 0;
  // A covered screen requests nothing, but keeps the ad's room so that going back moves nothing.
  const slot = (
    <View
      testID="ad-slot"
      role="group"
      aria-label={t('ads.label')}
      style={isFilled && [styles.filled, { paddingBottom: space.s + bottomInset }]}
    >
      <View style={[styles.banner, { minHeight: height }]}>
        {isFocused && <ads.Banner onHeight={setHeight} />}
      </View>
    </View>
  );
  return { slot, isFilled };
}

/** The banner above the tab bar. */
export function AdSlot() {
  return useSlot(0).slot;
}

/** A pushed browsing screen, with the banner under it. */
export function WithAdSlot({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const { slot, isFilled } = useSlot(insets.bottom);
  const insetsAbove = useMemo(
    () => (isFilled ? { ...insets, bottom: 0 } : insets),
    [insets, isFilled],
  );
  return (
    <View style={styles.screen}>
      <SafeAreaInsetsContext value={insetsAbove}>{children}</SafeAreaInsetsContext>
      {slot}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // The gap and the rule guard against taps that were meant for the app.
  filled: {
    paddingTop: space.s,
    backgroundColor: colors.ground,
    borderTopColor: colors.rule,
    borderTopWidth: 1,
  },
  banner: { alignItems: 'center' },
});
