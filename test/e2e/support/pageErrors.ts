import type { BrowserContext } from '@playwright/test';

/** Chromium reports every refused or failed request itself, however well the app handles it. */
const NETWORK_REPORTS = [/^Failed to load resource/, /^WebSocket connection to .* failed/];

export function watchPageErrors() {
  const errors: string[] = [];
  const allowed = [...NETWORK_REPORTS];
  return {
    watch(context: BrowserContext) {
      context.on('weberror', event => errors.push(event.error().stack || String(event.error())));
      context.on('console', message => {
        if (message.type() === 'error') errors.push(message.text());
      });
    },
    allow(pattern: RegExp) {
      allowed.push(pattern);
    },
    unexpected: () => errors.filter(error => !allowed.some(pattern => pattern.test(error))),
  };
}
