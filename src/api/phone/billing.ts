import type { Billing } from '../../types/billing';

export function createPhoneBilling(): Billing | null {
  return null;
}
