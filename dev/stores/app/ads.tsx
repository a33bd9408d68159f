import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../src/components/Text';
import { colors, radius } from '../../../src/components/theme';
import type { Ads, BannerProps } from '../../../src/types/ads';
import { phone } from './phone';
import { showSystemSheet } from './systemSheet';

const BANNER_HEIGHT = 50;

function Banner({ onHeight }: BannerProps) {
  const [isFilled] = useState(() => phone().ads === 'filled');
  useEffect(() => onHeight(isFilled ? BANNER_HEIGHT : 0), [onHeight, isFilled]);

  if (!isFilled) return null;
  return (
    <View testID="ad-banner" style={styles.banner}>
      <Text variant="small" color="quiet">
        Stand-in banner
      </Text>
    </View>
  );
}

const currentConsent = () => ({
  canRequestAds: phone().consent === 'given',
  hasPrivacyOptions: true,
});

async function askForConsent() {
  const consent = await showSystemSheet({
    title: 'Ad consent',
    headline: 'May this app show you ads?',
    detail: "A phone shows Google's consent form here.",
    answers: [
      ['given', 'Consent'],
      ['refused', 'Do not consent'],
    ],
  });
  phone({ consent });
  return currentConsent();
}

export function createDevAds(): Ads {
  return {
    Banner,
    gatherConsent: async () => (phone().consent === 'ask' ? askForConsent() : currentConsent()),
    showPrivacyOptions: askForConsent,
  };
}

const styles = StyleSheet.create({
  banner: {
    width: 304,
    height: BANNER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.key,
    borderRadius: radius.s,
  },
});
