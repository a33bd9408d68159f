import type { ComponentType } from 'react';

export interface Ads {
  Banner: ComponentType;
}
