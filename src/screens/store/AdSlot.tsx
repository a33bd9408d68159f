import type { ReactNode } from 'react';

/** The banner above the tab bar. */
export function AdSlot() {
  return null;
}

/** A pushed browsing screen, with the banner under it. */
export function WithAdSlot({ children }: { children: ReactNode }) {
  return children;
}
