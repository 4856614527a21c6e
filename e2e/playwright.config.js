import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

import { APP_URL, USES_DEV_STACK } from './support/environment';
import { servers } from './support/servers';

const findChromium = () =>
  execSync(
    'command -v chromium || command -v chromium-browser || { echo "Chromium is not on PATH: set CHROMIUM_PATH" >&2; exit 1; }',
    { encoding: 'utf8' },
  ).trim();

// A test tagged @exclusive makes the server's translator fail, so it runs before the others.
const buildProjects = (testDir) => [
  { name: `${testDir}-exclusive`, testDir, grep: /@exclusive/, workers: 1 },
  { name: testDir, testDir, grepInvert: /@exclusive/, dependencies: [`${testDir}-exclusive`] },
];

export default defineConfig({
  outputDir: 'output/results',
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ['--use-fake-device-for-media-stream'],
    },
  },
  projects: [
    ...['tests', 'screens'].flatMap(buildProjects),
    { name: 'benchmarks', testDir: 'benchmarks' },
  ],
  webServer: USES_DEV_STACK ? [] : servers,
});
