import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';

export default defineConfig({
  ...baseConfig,
  testMatch: '*.scenes.js',
  outputDir: '../../test-results',
  timeout: 180_000,
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: [
    { name: 'regular' },
    { name: 'small-german', use: { viewport: { width: 320, height: 640 }, locale: 'de-DE' } },
    { name: 'large-dark', use: { viewport: { width: 430, height: 932 }, colorScheme: 'dark' } },
  ],
});
