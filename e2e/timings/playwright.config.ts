// The scripts of the "screens" benchmark. They report times and judge none, and `npm test` leaves them out.
import { defineConfig } from '@playwright/test';

import tests from '../../playwright.config';

export default defineConfig({
  ...tests,
  testDir: '.',
  testMatch: '*.timing.ts',
  timeout: 900_000,
  expect: { timeout: 300_000 },
  workers: 1,
  webServer: tests.webServer && { ...tests.webServer, cwd: '../..' },
});
