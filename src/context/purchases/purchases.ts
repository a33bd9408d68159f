import type { Base } from '../base';

export async function createPurchases(_base: Base) {
  return {};
}
