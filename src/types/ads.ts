import type { ComponentType } from 'react';

export interface AdConsent {
  canRequestAds: boolean;
  /** The user is owed a way to change their choices. */
  hasPrivacyOptions: boolean;
}

export interface BannerProps {
  /** Called with the ad's height, or with 0 when there is no ad to show. */
  onHeight: (height: number) => void;
}

/** The ad network. Nothing is sent to it before `gatherConsent`. */
export interface Ads {
  /** Shows the consent form if one is due. */
  gatherConsent(): Promise<AdConsent>;
  showPrivacyOptions(): Promise<AdConsent>;
  /** Requests an ad when it mounts, and takes no room until it has one. */
  Banner: ComponentType<BannerProps>;
}
