import { useRef } from 'react';
import { Platform } from 'react-native';
import mobileAds, {
  AdsConsent,
  AdsConsentPrivacyOptionsRequirementStatus as PrivacyOptions,
  BannerAd,
  BannerAdSize,
  MaxAdContentRating,
  useForeground,
  type AdsConsentInfo,
} from 'react-native-google-mobile-ads';
import type { AdConsent, Ads, BannerProps } from '../../types/ads';

/** AdMob, behind Google's consent form. */
export function createPhoneAds(bannerUnitId: string): Ads {
  let isStarted = false;

  /** Starting the SDK can already fetch ads, so that too waits for consent. */
  async function follow(info: AdsConsentInfo): Promise<AdConsent> {
    if (info.canRequestAds && !isStarted) {
      await mobileAds().setRequestConfiguration({ maxAdContentRating: MaxAdContentRating.PG });
      await mobileAds().initialize();
      isStarted = true;
    }
    return {
      canRequestAds: info.canRequestAds,
      hasPrivacyOptions: info.privacyOptionsRequirementStatus === PrivacyOptions.REQUIRED,
    };
  }

  function Banner({ onHeight }: BannerProps) {
    const banner = useRef<BannerAd>(null);
    const hasAd = useRef(false);
    // iOS may end the banner's web view while the app is suspended, which leaves it blank.
    useForeground(() => {
      if (Platform.OS === 'ios') banner.current?.load();
    });

    return (
      <BannerAd
        ref={banner}
        unitId={bannerUnitId}
        size={BannerAdSize.LARGE_ANCHORED_ADAPTIVE_BANNER}
        onAdLoaded={({ height }) => {
          hasAd.current = true;
          onHeight(height);
        }}
        onAdFailedToLoad={() => {
          // A refresh that fails leaves the last ad in place.
          if (!hasAd.current) onHeight(0);
        }}
      />
    );
  }

  return {
    Banner,
    // If Google cannot be reached, the answer from an earlier launch stands.
    gatherConsent: () =>
      AdsConsent.gatherConsent()
        .catch(() => AdsConsent.getConsentInfo())
        .then(follow),
    showPrivacyOptions: () => AdsConsent.showPrivacyOptionsForm().then(follow),
  };
}
