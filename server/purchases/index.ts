import type { Feature, ServerContext } from '../context';

export function purchasesFeature(_context: ServerContext): Feature {
  return {};
}
