/** Gestures and typing that take more than one Playwright call. */
import { expect } from '@playwright/test';

import { getControl, getMessageInput, getProfileCards } from './locators';

const LONG_PRESS_DURATION_MS = 800;

export const longPress = (locator) => locator.click({ delay: LONG_PRESS_DURATION_MS });

/** Scrolls until the element is at the top of its list, or the list ends. */
export const scrollToElement = (locator) => locator.evaluate((element) => element.scrollIntoView());

/** Drags the top card by `distance` points to the right, and leaves the pointer pressed. */
export const dragTopCard = async (page, distance) => {
  await expect(getProfileCards(page)).toBeVisible();
  const { width, height } = page.viewportSize();
  const startX = width / 2 - distance / 2;
  await page.mouse.move(startX, height * 0.3);
  await page.mouse.down();
  await page.mouse.move(startX + distance, height * 0.3, { steps: 12 });
};

export const submitMessage = async (page, text, language) => {
  await getMessageInput(page, language).fill(text);
  await getControl(page, 'button', 'chat.send', language).click();
};
