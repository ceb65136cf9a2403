import { defineConfig } from '@playwright/test';
import which from 'which';

const APP_URL = 'http://localhost:8081';
const SERVER_HEALTH_URL = 'http://127.0.0.1:8080/healthz';
const START_TIMEOUT_MS = 300_000;

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screens', testDir: 'e2e/screens', use: { deviceScaleFactor: 2 } },
  ],
  webServer: [
    {
      command: 'npx expo start dev --port 8081',
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      url: APP_URL,
      reuseExistingServer: !process.env.CI,
      timeout: START_TIMEOUT_MS,
    },
    {
      command: 'go run ./dev',
      cwd: 'server',
      url: SERVER_HEALTH_URL,
      reuseExistingServer: !process.env.CI,
      timeout: START_TIMEOUT_MS,
    },
  ],
});
