/** Moves between screens. `language` is the app language, English by default. */
import { expect } from '@playwright/test';

import { getAppText } from './appText';
import { getButton, getMessageInput } from './locators';

/** @param {'feed' | 'picks' | 'likes' | 'matches' | 'profile'} tabKey */
export const openTab = (page, tabKey, language) =>
  page.getByRole('tab', { name: getAppText(`navigation.${tabKey}`, language) }).click();

/** A row's accessible name continues with its value or subtitle. */
export const clickRow = (scope, title) =>
  scope.getByRole('button', { name: new RegExp(`^${title}`) }).click();

/** Opens the Profile tab, then each row of `titles` in turn. */
export const openSetting = async (page, ...titles) => {
  await openTab(page, 'profile');
  for (const title of titles) await clickRow(page, title);
};

export const openChat = async (page, partnerName, language) => {
  await openTab(page, 'matches', language);
  await page.getByRole('button', { name: partnerName }).first().click();
  await expect(getMessageInput(page, language)).toBeVisible();
};

export const answerDialog = (page, name) => getButton(page.getByRole('alertdialog'), name).click();
