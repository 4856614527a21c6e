import path from 'node:path';

import { test } from './fixtures';

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../output/screens');
const ANIMATION_DURATION_MS = 600;

/** Writes output/screens/<name>.<width>-<color scheme>.png once images and animations are done. */
export const captureScreen = async (page, name) => {
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const variant = test.info().project.name.replace('screens-', '');
  await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `${name}.${variant}.png`) });
};
