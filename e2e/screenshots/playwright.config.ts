import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  globalSetup: './seed.ts',
  timeout: 300_000,
  // Reduced motion opens sheets without an animation, so a capture never shows one halfway.
  use: { ...baseConfig.use, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
});
