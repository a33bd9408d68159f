import { useEffect } from 'react';
import { useCatalogueState } from '../context/catalogue/hooks';
import { useServices } from '../context/hooks';
import { createLazyScreen } from './createLazyScreen';

/** Screens that joining and scoring do not need. They hold the chart, card and CSV code. */
export const lazyScreens = {
  nation: createLazyScreen(
    async () => (await import('../screens/guide/NationScreen')).NationScreen,
  ),
  reveal: createLazyScreen(
    async () => (await import('../screens/results/RevealScreen')).RevealScreen,
  ),
  bigScreen: createLazyScreen(async () => (await import('../screens/results/BigScreen')).BigScreen),
  shareGroup: createLazyScreen(
    async () => (await import('../screens/results/ShareGroupScreen')).ShareGroupScreen,
  ),
  shareScorecard: createLazyScreen(
    async () => (await import('../screens/results/ShareScorecardScreen')).ShareScorecardScreen,
  ),
};

/**
 * Preloads the lazy screens and the card renderer, so that they work offline. It waits for the
 * catalogue, whose download blocks the first screen.
 */
export function usePreloadLazyScreens() {
  const { sharing } = useServices().device;
  const hasCatalogue = useCatalogueState(state => state.catalogue !== null);
  useEffect(() => {
    if (!hasCatalogue) return;
    for (const screen of Object.values(lazyScreens)) void screen.load();
    sharing.preload?.();
  }, [hasCatalogue, sharing]);
}
