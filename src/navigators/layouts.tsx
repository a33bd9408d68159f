import type { ReactElement } from 'react';
import { CatalogueGate } from '../screens/CatalogueGate';
import { CrashBoundary } from '../screens/CrashBoundary';
import { WithAdSlot } from '../screens/store/AdSlot';

interface Props {
  children: ReactElement;
}

export function plainLayout({ children }: Props) {
  return <CrashBoundary>{children}</CrashBoundary>;
}

export function catalogueLayout({ children }: Props) {
  return plainLayout({ children: <CatalogueGate>{children}</CatalogueGate> });
}

/** Only screens for browsing carry the free app's banner. */
export function browsingLayout({ children }: Props) {
  return catalogueLayout({ children: <WithAdSlot>{children}</WithAdSlot> });
}
