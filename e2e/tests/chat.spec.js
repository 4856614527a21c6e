import { randomUUID } from 'node:crypto';

import { createMatch, sendMessages } from '../support/api';
import { getAppText } from '../support/appText';
import { expect, test } from '../support/fixtures';
import { longPress, submitMessage } from '../support/input';
import { getMessageInput, getMessageList } from '../support/locators';
import { openChat, openTab } from '../support/navigation';

// A unique text is never in the translation cache.
const buildUniqueText = (prefix) => `${prefix} ${randomUUID().slice(0, 8)}`;

test('acceptance 2: Chat translation', async ({ createMember, openApp }) => {
  const mateo = await createMember('mateo');
  const yuki = await createMember('yuki');
  await createMatch(mateo, yuki);
  const mateoPage = await openApp(mateo);
  const yukiPage = await openApp(yuki);
  await openChat(mateoPage, 'Yuki', 'es');
  await openChat(yukiPage, 'Mateo', 'ja');

  await submitMessage(mateoPage, 'Hola', 'es');

  const messageList = getMessageList(yukiPage);
  await expect(messageList.getByText('[ja] Hola')).toBeVisible();
  await messageList.getByText(getAppText('translation.showOriginal', 'ja')).click();
  await expect(messageList.getByText('Hola', { exact: true })).toBeVisible();
});

test.describe('in a chat between English and Japanese', () => {
  let yuki;
  let conversationId;
  let page;

  test.beforeEach(async ({ createMember, openApp }) => {
    const mateo = await createMember('mateo', { language: 'en' });
    yuki = await createMember('yuki');
    conversationId = await createMatch(mateo, yuki);
    page = await openApp(mateo);
  });

  test('the unread count rises with each message and clears when the chat is read', async () => {
    await openTab(page, 'matches');
    await sendMessages(yuki, conversationId, ['おはよう', '元気ですか']);
    await expect(page.getByRole('tab', { name: 'Matches, new: 2' })).toBeVisible();

    const receiptResponse = page.waitForResponse(/\/read$/);
    await openChat(page, 'Yuki');
    await receiptResponse;
    await page.reload();

    await expect(page.getByRole('tab', { name: 'Matches', exact: true })).toBeVisible();
  });

  test('a failed translation shows the original until retried @exclusive', async ({ setFakes }) => {
    const text = buildUniqueText('またね');
    await openChat(page, 'Yuki');
    await setFakes({ translator: 'failing' });
    await sendMessages(yuki, conversationId, [text]);
    await expect(page.getByText('Not translated · Retry')).toBeVisible();
    await expect(getMessageList(page).getByText(text, { exact: true })).toBeVisible();

    await setFakes({ translator: 'working' });
    await getMessageList(page).getByText(text).click();

    await expect(getMessageList(page).getByText(`[en] ${text}`)).toBeVisible();
  });

  test('the translation check shows what the recipient reads, translated back', async () => {
    const text = buildUniqueText('See you soon');
    await openChat(page, 'Yuki');
    await submitMessage(page, text);
    await expect(page.getByText(/^Sent /)).toBeVisible();

    await longPress(getMessageList(page).getByText(text));
    await page.getByRole('button', { name: 'Check translation' }).click();

    await expect(page.getByText(`[ja] ${text}`, { exact: true })).toBeVisible();
    await expect(page.getByText(`[en] [ja] ${text}`)).toBeVisible();
  });

  test('scrolling back from a live message loads every earlier page', async () => {
    const texts = Array.from({ length: 55 }, (_, index) => `#${index + 1}`);
    await openTab(page, 'matches');
    await page.context().setOffline(true);
    await sendMessages(yuki, conversationId, texts);
    await page.context().setOffline(false);
    await expect(page.getByText('#55')).toBeVisible();
    await sendMessages(yuki, conversationId, ['#56']);
    await openChat(page, 'Yuki');

    await expect(async () => {
      await getMessageList(page).evaluate((list) => {
        list.scrollTop = list.scrollHeight;
      });
      await expect(page.getByText('#1', { exact: true })).toBeInViewport({ timeout: 500 });
    }).toPass();
  });

  test('a draft survives a restart', async () => {
    await openChat(page, 'Yuki');
    await getMessageInput(page).fill('I was thinking');
    await page.getByRole('button', { name: 'Back' }).click();

    await page.reload();
    await openChat(page, 'Yuki');

    await expect(getMessageInput(page)).toHaveValue('I was thinking');
  });
});

test('unmatching removes the chat for both members', async ({ createMember, openApp }) => {
  const mateo = await createMember('mateo', { language: 'en' });
  const yuki = await createMember('yuki', { language: 'en' });
  await createMatch(mateo, yuki);
  const mateoPage = await openApp(mateo);
  const yukiPage = await openApp(yuki);
  await openChat(mateoPage, 'Yuki');
  await openChat(yukiPage, 'Mateo');

  await mateoPage.getByRole('button', { name: 'More options' }).click();
  await mateoPage.getByRole('button', { name: 'Unmatch' }).click();
  await mateoPage.getByRole('alertdialog').getByRole('button', { name: 'Unmatch' }).click();

  await expect(mateoPage.getByText('No matches yet')).toBeVisible();
  await expect(yukiPage.getByText('This chat has ended')).toBeVisible();
});
