import { phoneCookie, readPhoneSettings, type PhoneSettings } from '../phoneSettings';

/** Reads this browser's settings and writes them back, so that a new store account keeps its name. */
export function phone(change: Partial<PhoneSettings> = {}): PhoneSettings {
  const settings = { ...readPhoneSettings(document.cookie), ...change };
  document.cookie = phoneCookie(settings);
  return settings;
}
