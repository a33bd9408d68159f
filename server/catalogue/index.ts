import type { Feature, ServerContext } from '../context';

export function catalogueFeature(_context: ServerContext): Feature {
  return {};
}
