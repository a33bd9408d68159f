import type { Feature, ServerContext } from '../context';

export function resultsFeature(_context: ServerContext): Feature {
  return {};
}
