import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium';

const PORT = 8099;
const VIEWPORTS = { small: { width: 320, height: 568 }, large: { width: 430, height: 932 } };

const screenshotProjects = Object.entries(VIEWPORTS).flatMap(([size, viewport]) =>
  (['light', 'dark'] as const).map((colorScheme) => ({
    name: `screens-${size}-${colorScheme}`,
    testDir: 'test/screenshots',
    use: { viewport, colorScheme },
  })),
);

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', use: { viewport: { width: 390, height: 844 } } },
    ...screenshotProjects,
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    port: PORT,
    reuseExistingServer: !process.env.CI,
  },
});
