import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';

export default defineConfig({
  ...baseConfig,
  testMatch: '*.scenes.js',
  outputDir: '../../test-results',
  timeout: 180_000,
  reporter: [['list'], [require.resolve('./auditReporter')]],
  metadata: { keepsFunctionNames: true },
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: [
    { name: 'regular' },
    { name: 'small-german', use: { viewport: { width: 320, height: 640 }, locale: 'de-DE' } },
    { name: 'large-dark', use: { viewport: { width: 430, height: 932 }, colorScheme: 'dark' } },
    {
      name: 'large-text-yellow',
      // The preview reports no font scale, so the width alone must select the narrow layouts.
      use: { viewport: { width: 344, height: 780 }, isMobile: true, fontScale: 1.3, brandColor: '#FFD400' },
    },
  ],
});
