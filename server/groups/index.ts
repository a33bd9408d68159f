import type { Feature, ServerContext } from '../context';

export function groupsFeature(_context: ServerContext): Feature {
  return {};
}
