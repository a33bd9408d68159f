import type { Feature, ServerContext } from '../context';

export function scorecardsFeature(_context: ServerContext): Feature {
  return {};
}
