import { defineConfig } from '@playwright/test';

import { getApiUrl, SERVER_START_TIMEOUT_MS } from './dev/backend/backend';
import { backend, findChromium, PREVIEW_PORT, PREVIEW_URL, ROOT_DIRECTORY } from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'e2e/screenshots/**',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    // Differs from the organizations' zone, so that a date formatted in the device's zone fails.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      name: 'server',
      command: 'tsx e2e/support/start-backend.ts',
      cwd: ROOT_DIRECTORY,
      url: `${getApiUrl(backend)}/readyz`,
      stdout: 'pipe',
      timeout: SERVER_START_TIMEOUT_MS,
    },
    {
      name: 'preview',
      command: `expo export --platform web --output-dir dist dev/preview && sirv dev/preview/dist --single --quiet --port ${PREVIEW_PORT}`,
      cwd: ROOT_DIRECTORY,
      port: PREVIEW_PORT,
      env: {
        APP_VARIANT: 'development',
        EXPO_PUBLIC_API_URL: getApiUrl(backend),
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      // A Metro server left running on this port saves the export while a test is being written.
      reuseExistingServer: !process.env.CI,
      timeout: SERVER_START_TIMEOUT_MS,
    },
  ],
});
