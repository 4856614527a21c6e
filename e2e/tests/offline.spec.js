import { createMatch, sendMessages } from '../support/api';
import { expect, test } from '../support/fixtures';
import { submitMessage } from '../support/input';
import { getButton, getMessageList, getOfflineBanner, getProfileCards } from '../support/locators';
import { openChat, openTab } from '../support/navigation';
import { blockApi, blockSocket } from '../support/network';

let mateo;
let yuki;
let conversationId;

const listDeliveredTexts = async () => {
  const { items } = await yuki.callApi(`GET /conversations/${conversationId}/messages`);
  return items.map(({ text }) => text.originalText);
};

test.beforeEach(async ({ createMember }) => {
  mateo = await createMember('mateo', { language: 'en' });
  yuki = await createMember('yuki');
  conversationId = await createMatch(mateo, yuki);
});

test('acceptance 10: Offline message', async ({ openApp }) => {
  const page = await openApp(mateo);
  await openChat(page, 'Yuki');
  await page.context().setOffline(true);
  await expect(getOfflineBanner(page)).toBeVisible();

  await submitMessage(page, 'Hello from the tunnel');
  await expect(page.getByText('Sending…')).toBeVisible();
  expect(await listDeliveredTexts()).toEqual([]);
  await page.context().setOffline(false);

  await expect(page.getByText(/^Sent /)).toBeVisible();
  expect(await listDeliveredTexts()).toEqual(['Hello from the tunnel']);
});

test('queued messages survive a restart and are delivered in order', async ({ openApp }) => {
  const page = await openApp(mateo);
  await openChat(page, 'Yuki');
  const restoreApi = await blockApi(page);
  await page.reload();
  await openChat(page, 'Yuki');
  await submitMessage(page, 'First');
  await submitMessage(page, 'Second');
  await expect(page.getByText('Sending…')).toHaveCount(2);

  await page.reload();
  await openChat(page, 'Yuki');
  await expect(page.getByText('Sending…')).toHaveCount(2);
  await restoreApi();

  await expect(page.getByText(/^Sent /)).toBeVisible();
  expect(await listDeliveredTexts()).toEqual(['First', 'Second']);
});

test('a message waits, with an explanation, while only the socket is blocked', async ({
  createDevice,
}) => {
  const page = await createDevice(mateo);
  const restoreSocket = await blockSocket(page);
  await page.goto('/');
  await openChat(page, 'Yuki');

  await submitMessage(page, 'Hello');
  await expect(page.getByText(/^Chat can’t connect/)).toBeVisible();
  restoreSocket();

  await expect(page.getByText(/^Sent /)).toBeVisible();
  await expect(page.getByText(/^Chat can’t connect/)).toBeHidden();
});

test('picks are available offline after one swipe', async ({ createMember, openApp }) => {
  await createMember('camila');
  await createMember('hana');
  const page = await openApp(mateo);
  await getButton(page, 'Pass').click();
  await page.waitForFunction(() => localStorage.getItem('persist:api')?.includes('getPicks'));

  await blockApi(page);
  await page.reload();
  await openTab(page, 'picks');

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getProfileCards(page)).toBeVisible();
});

test('a cold start without the server shows the cached screens', async ({
  createMember,
  openApp,
}) => {
  await createMember('camila');
  await sendMessages(yuki, conversationId, ['こんにちは、マテオ']);
  const page = await openApp(mateo);
  const expectScreensToHaveContent = async () => {
    await expect(getProfileCards(page, 'Camila')).toBeVisible();
    await openTab(page, 'picks');
    await expect(page.getByRole('heading', { name: 'Daily Picks' })).toBeVisible();
    await expect(getProfileCards(page, 'Camila')).toBeVisible();
    await openChat(page, 'Yuki');
    await expect(getMessageList(page).getByText('[en] こんにちは、マテオ')).toBeVisible();
  };
  await expectScreensToHaveContent();

  await blockApi(page);
  await page.reload();

  await expect(getOfflineBanner(page)).toBeVisible();
  await expectScreensToHaveContent();
});
