import {defineConfig} from '@playwright/test';
import {
  DEMO_PROCESS_PATH,
  DEMO_STOP_SIGNAL,
  getChromiumOptions,
  VIEWPORTS,
} from './test/support/chromium';
import {toEpochMs} from './test/support/time';

// The server and the browsers run as if the tests had started at 07:30 on the test date.
process.env.CLOCK_OFFSET_MS ??= String(toEpochMs('07:30') - Date.now());

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL,
    launchOptions: getChromiumOptions(),
    viewport: VIEWPORTS.phone,
    // Neither the facility's zone nor the server's.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `node --import tsx ${DEMO_PROCESS_PATH}`,
    wait: {stdout: /(?<preview_url>http:\S+)/},
    timeout: 300_000,
    gracefulShutdown: {signal: DEMO_STOP_SIGNAL, timeout: 15_000},
  },
});
