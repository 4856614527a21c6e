import path from 'node:path';
import { expect } from '@playwright/test';

import { getControl } from './locators';

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../output/screens');
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
const TRANSITION_DURATION_MS = 350;
const MATCH_ANIMATION_DURATION_MS = 1000;
const HIDDEN_DEV_BUTTON_STYLE = '[aria-label="Dev panel"] { visibility: hidden }';

export const waitForRendering = async (page) => {
  await page.waitForFunction(() => {
    const images = [...document.images];
    // A lazy image outside the viewport would never complete.
    for (const image of images) image.loading = 'eager';
    return document.fonts.status === 'loaded' && images.every((image) => image.complete);
  });
  await page.waitForTimeout(TRANSITION_DURATION_MS);
};

/**
 * Writes output/screens/<name>.<width>-<color scheme>.png for two phone sizes, light and dark.
 * `prepareState` runs before each picture, to restore a scroll position or a short-lived state.
 */
export const captureScreen = async (page, name, prepareState) => {
  const initialViewport = page.viewportSize();
  for (const viewport of [initialViewport, SMALL_PHONE_VIEWPORT]) {
    await page.setViewportSize(viewport);
    await waitForRendering(page);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      // The app learns of the color scheme in one frame and renders it in the next.
      await page.evaluate(async () => {
        await new Promise(requestAnimationFrame);
        await new Promise(requestAnimationFrame);
      });
      await prepareState?.();
      const fileName = `${name}.${viewport.width}-${colorScheme}.png`;
      await page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, fileName),
        style: HIDDEN_DEV_BUTTON_STYLE,
      });
    }
  }
  await page.setViewportSize(initialViewport);
};

/** Waits until `expectedText` is visible, then calls `captureScreen`. */
export const captureState = async (page, name, expectedText) => {
  const text = page.getByText(expectedText).filter({ visible: true }).last();
  await expect(text).toBeVisible();
  await captureScreen(page, name, () => expect(text).toBeVisible());
};

export const captureMatch = async (page, name, language) => {
  await expect(getControl(page, 'heading', 'match.title', language)).toBeVisible();
  await page.waitForTimeout(MATCH_ANIMATION_DURATION_MS);
  await captureScreen(page, name);
};
