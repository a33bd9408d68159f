import * as z from 'zod';
import { storeNameSchema } from '../../domain/purchases/schemas';

export const STORES_PATH = '/dev-stores';
export const STORE_LABELS = { apple: 'App Store', google: 'Google Play' };
export const PHONE_COOKIE = 'dev-phone';

const YEAR_SECONDS = 365 * 24 * 60 * 60;

/** What kind of phone a browser stands in for. A cookie carries it between the app and the page. */
export const phoneSettingsSchema = z.object({
  store: storeNameSchema.catch('apple'),
  /** The store account. Browsers that give the same name hold the same purchases. */
  shopper: z
    .string()
    .trim()
    .toLowerCase()
    .min(1)
    .catch(() => `shopper-${Math.random().toString(36).slice(2, 8)}`),
  /** Already given unless somebody asks for the form, which would otherwise cover every first launch. */
  consent: z.enum(['given', 'refused', 'ask']).catch('given'),
  ads: z.enum(['filled', 'empty']).catch('filled'),
});
export type PhoneSettings = z.infer<typeof phoneSettingsSchema>;

export function readPhoneSettings(cookies = ''): PhoneSettings {
  const value = new RegExp(`(?:^|; )${PHONE_COOKIE}=([^;]*)`).exec(cookies)?.[1];
  return phoneSettingsSchema.parse(Object.fromEntries(new URLSearchParams(value)));
}

export function phoneCookie(settings: PhoneSettings): string {
  const value = new URLSearchParams(settings).toString();
  return `${PHONE_COOKIE}=${value}; Path=/; Max-Age=${YEAR_SECONDS}; SameSite=Lax`;
}
