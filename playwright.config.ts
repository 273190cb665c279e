import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/test-tools';

const PORT = Number(process.env.E2E_PORT ?? 8190);

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    baseURL: process.env.E2E_URL ?? `http://localhost:${PORT}`,
    viewport: { width: 412, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-quic', '--disable-background-networking'],
    },
  },
  // E2E_URL names a development server to use in place of a fresh export.
  webServer: process.env.E2E_URL
    ? undefined
    : {
        command: `node scripts/expo.mjs export --platform web --output-dir dist/web && npx sirv dist/web --single --quiet --port ${PORT}`,
        port: PORT,
        timeout: 900_000,
      },
});
