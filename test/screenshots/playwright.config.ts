import { defineConfig } from '@playwright/test';
import e2eConfig from '../../playwright.config';

// Filter by variant and scenario: `npm run screenshots -- --grep "de/room"`.
export default defineConfig({
  ...e2eConfig,
  testDir: '.',
  globalSetup: '../e2e/support/globalSetup.ts',
  timeout: 240_000,
});
