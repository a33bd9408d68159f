import type { Device } from '../../../src/types/device';

export const createDevBilling = (): Device['billing'] => null;
export const createDevAds = (): Device['ads'] => null;
