/** Exports the production bundles for iOS and Android, and checks what they contain. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'mobile/dist';
const PLATFORMS = ['ios', 'android'];
const API_URL = 'https://api.samemoon.example';
const MAX_BYTECODE_BYTES = 7_000_000;

const readOutput = (file) => readFileSync(path.join(OUTPUT_DIRECTORY, file));

const exportBundles = () => {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync('npx', ['expo', 'export', '--source-maps', ...platformArguments], {
    cwd: 'mobile',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: API_URL,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return JSON.parse(readOutput('metadata.json')).fileMetadata;
};

const checkBundle = (platform, { bundle, assets }) => {
  const bytecode = readOutput(bundle);
  const { sources } = JSON.parse(readOutput(`${bundle}.map`));
  const ownSources = sources.filter((source) => !source.includes('node_modules'));
  const devSources = ownSources.filter((source) => /\/(dev|testing)\//.test(source));
  const fonts = assets.filter(({ ext }) => ext === 'ttf');

  assert.ok(ownSources.length > 0, `The ${platform} source map lists none of the app's modules`);
  assert.deepEqual(devSources, [], `The ${platform} bundle contains development code`);
  assert.ok(bytecode.includes(API_URL), `The ${platform} bundle ignores EXPO_PUBLIC_API_URL`);
  assert.equal(fonts.length, 1, `The ${platform} bundle has ${fonts.length} fonts; expected 1`);
  assert.ok(
    bytecode.length <= MAX_BYTECODE_BYTES,
    `The ${platform} bytecode has ${bytecode.length} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
  );
  console.log(`${platform}: ${(bytecode.length / 1e6).toFixed(2)} MB of bytecode, no dev code`);
};

const metadataByPlatform = exportBundles();
for (const platform of PLATFORMS) checkBundle(platform, metadataByPlatform[platform]);
