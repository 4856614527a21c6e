/** The processes that Playwright starts, on a database, a Redis database and ports of their own. */
import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import { API_PORT, API_URL, APP_PORT, APP_URL } from './environment';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'e2e/output');
const ENV_FILE = path.join(ROOT_DIRECTORY, 'backend/.env');

if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

const replacePath = (url, pathname) => Object.assign(new URL(url), { pathname }).href;

const redirectOutput = (name) => `> "${path.join(OUTPUT_DIRECTORY, `${name}.log`)}" 2>&1`;

const backendOptions = {
  cwd: path.join(ROOT_DIRECTORY, 'backend'),
  env: {
    DATABASE_URL: replacePath(process.env.DATABASE_URL ?? 'postgresql:///', '/same_moon_e2e'),
    REDIS_URL: replacePath(process.env.REDIS_URL ?? 'redis://127.0.0.1:6379', '/14'),
    MEDIA_DIRECTORY: path.join(OUTPUT_DIRECTORY, 'media'),
    // The screen benchmark fills a chat with thousands of messages.
    MESSAGE_RATE_LIMIT: '100000/minute',
  },
  timeout: 120_000,
};

export const servers = [
  {
    ...backendOptions,
    name: 'api',
    command: `.venv/bin/python -m dev.prepare --reset && .venv/bin/uvicorn dev.main:app --port ${API_PORT} --log-level warning ${redirectOutput('api')}`,
    url: `${API_URL}/health`,
  },
  {
    ...backendOptions,
    name: 'worker',
    command: `.venv/bin/celery --quiet --app dev.worker worker --concurrency 2 ${redirectOutput('worker')}`,
  },
  {
    name: 'app',
    cwd: path.join(ROOT_DIRECTORY, 'mobile/dev'),
    command: `npx expo export --platform web && npx expo serve --port ${APP_PORT}`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: API_URL },
    url: APP_URL,
    timeout: 600_000,
  },
];
