import { VitePWA } from 'vite-plugin-pwa';
import { linksFor } from '../../src/navigators/links.ts';

interface Route {
  path?: string;
  screens?: Record<string, Route | string | undefined>;
}

function pathsOf(route: Route | string | undefined): string[] {
  if (typeof route === 'string') return [route];
  if (route?.path !== undefined) return [route.path];
  return Object.values(route?.screens ?? {}).flatMap(pathsOf);
}

/**
 * A service worker that keeps the app in the browser, so that a tab reloaded on dead Wi-Fi opens.
 * A new release takes over once the old one's tabs are closed, never in the middle of a party.
 */
export function offline() {
  const sections = new Set(pathsOf(linksFor('').config).map(path => path.split('/')[0]));
  return VitePWA({
    // A script file, because the page's security policy forbids inline ones.
    injectRegister: 'script-defer',
    manifest: false,
    workbox: {
      globPatterns: ['**/*.{html,js,css,woff2}'],
      maximumFileSizeToCacheInBytes: 4_000_000,
      clientsClaim: true,
      // Any other address is one of the server's own pages.
      navigateFallbackAllowlist: [new RegExp(`^/(${[...sections].join('|')})([/?]|$)`)],
    },
  });
}
