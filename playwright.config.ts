import { defineConfig } from '@playwright/test';
import { findChromium } from './tools/browser/find-chromium';

const port = Number(process.env.PREVIEW_PORT ?? 8091);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: process.env.CI !== undefined,
  reporter: 'line',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'capture-screenshots.ts' },
  ],
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    reducedMotion: 'reduce',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npm run dev -- --production --port ${port}`,
    url: `http://localhost:${port}/preview.js`,
    timeout: 600_000,
    reuseExistingServer: process.env.CI === undefined,
  },
});
