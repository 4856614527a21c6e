import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { APP_URL, USES_DEV_STACK } from './support/environment';
import { servers } from './support/servers';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

const findChromium = () =>
  execSync(
    'command -v chromium || command -v chromium-browser || { echo "Chromium is not on PATH: set CHROMIUM_PATH" >&2; exit 1; }',
    { encoding: 'utf8' },
  ).trim();

const screenshotProjects = [PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT].flatMap((viewport) =>
  ['light', 'dark'].map((colorScheme) => ({
    name: `screens-${viewport.width}-${colorScheme}`,
    testDir: 'screens',
    use: { viewport, colorScheme },
  })),
);

export default defineConfig({
  outputDir: 'output/results',
  // The tests share the server's fakes and one age cohort.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: APP_URL,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ['--use-fake-device-for-media-stream'],
    },
  },
  projects: [{ name: 'tests', testDir: 'tests' }, ...screenshotProjects],
  webServer: USES_DEV_STACK ? [] : servers,
});
