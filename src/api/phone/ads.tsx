import type { Ads } from '../../types/ads';

export const createPhoneAds: (bannerUnitId: string) => Ads | null = () => null;
