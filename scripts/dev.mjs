/** Prepares the development database, then runs the API, the worker and Expo until Ctrl-C. */
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { setTimeout as delay } from 'node:timers/promises';
import concurrently from 'concurrently';
import qrcode from 'qrcode-terminal';

const API_PORT = 8000;
const EXPO_PORT = 8081;
const POLL_INTERVAL_MS = 500;

const getLanAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? '127.0.0.1';

const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? getLanAddress();

const commands = [
  {
    name: 'api',
    cwd: 'backend',
    // A phone on the local network must reach the API, so it listens on every interface.
    command: `.venv/bin/uvicorn dev.main:app --host 0.0.0.0 --port ${API_PORT} --log-level warning --reload --reload-dir app --reload-dir dev`,
  },
  {
    name: 'worker',
    cwd: 'backend',
    command:
      '.venv/bin/celery --quiet --app dev.worker worker --concurrency 2 --beat --schedule var/beat',
  },
  { name: 'members', cwd: 'backend', command: '.venv/bin/python -m dev.scripted_members' },
  {
    name: 'expo',
    command: `expo start mobile/dev --port ${EXPO_PORT}`,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  },
];

const prepareDatabase = () => {
  if (!existsSync('backend/.venv')) {
    console.error("The server's packages are missing: run `make -C backend install`");
    process.exit(1);
  }
  const { status } = spawnSync(
    '.venv/bin/python',
    ['-m', 'dev.prepare', ...process.argv.slice(2)],
    {
      cwd: 'backend',
      stdio: 'inherit',
    },
  );
  if (status !== 0) process.exit(1);
};

const waitForResponse = async (url) => {
  const response = await fetch(url).catch(() => null);
  if (response?.ok) return response;
  await delay(POLL_INTERVAL_MS, undefined, { ref: false });
  return waitForResponse(url);
};

// Expo prints its QR code only on a TTY, which a child of concurrently lacks.
const printInstructions = async () => {
  await waitForResponse(`http://127.0.0.1:${EXPO_PORT}/status`);
  const response = await waitForResponse(`http://127.0.0.1:${API_PORT}/dev/logins`);
  const logins = await response.json();
  const expoUrl = `exp://${host}:${EXPO_PORT}`;

  console.log('\nSame Moon is running. Ctrl-C stops it.\n');
  qrcode.generate(expoUrl, { small: true });
  console.log(`Phone (Expo Go):  ${expoUrl}`);
  console.log(`Browser preview:  http://localhost:${EXPO_PORT}`);
  console.log(`API:              http://localhost:${API_PORT}\n`);
  console.log('Test logins (one tap in the dev panel; sign-in codes are logged here):');
  for (const { name, phone, description } of logins) {
    console.log(`  ${name.padEnd(6)} ${phone}  ${description}`);
  }
};

prepareDatabase();
const { result } = concurrently(commands, {
  killOthersOn: ['failure', 'success'],
  prefixColors: 'auto',
});
printInstructions();
result.catch(() => {
  process.exitCode = 1;
});
