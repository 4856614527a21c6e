/** Steps in Matches and Chat. `language` is the member's app language, English by default. */
import { getAppText } from './appText';
import { expect } from './fixtures';

const LONG_PRESS_DURATION_MS = 800;

export const getMessageInput = (page, language) =>
  page.getByRole('textbox', { name: getAppText('chat.inputLabel', language) });

export const getMessageList = (page) => page.getByTestId('message-list');

export const openMatches = (page, language) =>
  page.getByRole('tab', { name: getAppText('navigation.matches', language) }).click();

export const openChat = async (page, partnerName, language) => {
  await openMatches(page, language);
  await page.getByRole('button', { name: new RegExp(`^${partnerName}`) }).click();
  await expect(getMessageInput(page, language)).toBeVisible();
};

export const typeAndSend = async (page, text, language) => {
  await getMessageInput(page, language).fill(text);
  await page.getByRole('button', { name: getAppText('chat.send', language), exact: true }).click();
};

export const longPress = (locator) => locator.click({ delay: LONG_PRESS_DURATION_MS });
