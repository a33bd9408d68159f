import type { Base } from '../base';

export async function createScorecards(_base: Base) {
  return {};
}
