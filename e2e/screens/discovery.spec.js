import { sendLike } from '../support/api';
import { expect, test } from '../support/fixtures';
import { dragTopCard, scrollToElement } from '../support/input';
import { getButton, getHeading, getOfflineBanner, getProfileCards } from '../support/locators';
import { openTab } from '../support/navigation';
import { holdRequests, stubResponse } from '../support/network';
import {
  captureMatch,
  captureScreen,
  captureState,
  waitForRendering,
} from '../support/screenshots';

let mateo;

const captureTabs = async (page, state, indicator) => {
  for (const tabKey of ['feed', 'picks', 'likes']) {
    await openTab(page, tabKey);
    await expect(indicator).toBeVisible();
    await captureScreen(page, `${tabKey}-${state}`);
  }
};

test.beforeEach(async ({ createMember }) => {
  mateo = await createMember('mateo', { language: 'en' });
});

test('feed, profile detail and match', async ({ createMember, openApp }) => {
  await createMember('camila');
  await sendLike(await createMember('yuki', { verified: true }), mateo);
  const page = await openApp(mateo);
  await captureState(page, 'feed-full', 'Translated from Japanese');

  await getButton(page, 'Like with a comment').click();
  await page.getByRole('textbox').fill('Which trail would you take me on first?');
  await captureScreen(page, 'feed-comment');
  await page.getByRole('textbox').fill('Far too long. '.repeat(16));
  await captureScreen(page, 'feed-comment-too-long');
  await page.getByRole('textbox').clear();
  await getButton(page, 'Close').click();

  await getProfileCards(page, 'Yuki').click();
  await captureState(page, 'profile-detail', 'Your hours together');
  await captureScreen(page, 'profile-detail-scrolled', () =>
    scrollToElement(getHeading(page, 'Handling distance')),
  );
  await captureScreen(page, 'profile-detail-end', () =>
    scrollToElement(page.getByRole('img', { name: 'Yuki, photo 3 of 3' })),
  );
  await getButton(page, 'More options').click();
  await captureScreen(page, 'profile-detail-menu');
  await getButton(page, 'Close').click();

  await getButton(page, 'Like').click();
  await captureMatch(page, 'match');
});

test('card stamps', async ({ createMember, openApp }) => {
  await createMember('camila');
  await createMember('yuki');
  const page = await openApp(mateo);
  for (const [action, distance] of Object.entries({ like: 130, pass: -130 })) {
    await captureScreen(page, `feed-drag-${action}`, async () => {
      // A reload ends the previous drag without a swipe.
      await page.reload();
      await page.mouse.up();
      await dragTopCard(page, distance);
      await waitForRendering(page);
    });
  }
});

test('long texts', async ({ createMember, openApp }) => {
  await createMember('ananya', {
    name: 'Ananya Lakshmi Venkataraghavan Subramani',
    homeCountry: 'AE',
    verified: true,
    distanceText: { hi: 'हर रविवार एक लंबी बातचीत और हर मौसम में एक मुलाक़ात। '.repeat(5) },
  });
  const page = await openApp(mateo);
  await expect(getProfileCards(page, 'Ananya')).toBeVisible();
  await captureScreen(page, 'feed-long-text');
  await openTab(page, 'picks');
  await expect(getProfileCards(page, 'Ananya')).toBeVisible();
  await captureScreen(page, 'picks-long-text');
  await getProfileCards(page, 'Ananya').click();
  await captureScreen(page, 'profile-detail-long-text');
});

test('picks', async ({ createMember, openApp }) => {
  const keys = ['camila', 'hana', 'beatriz', 'irene', 'amani'];
  for (const key of keys) await createMember(key);
  const page = await openApp(mateo);
  await openTab(page, 'picks');
  await expect(getProfileCards(page)).toHaveCount(keys.length);
  await captureScreen(page, 'picks-full');

  for (let remainingCount = keys.length - 1; remainingCount >= 0; remainingCount -= 1) {
    await page
      .getByRole('button', { name: /^Pass: / })
      .first()
      .click();
    await expect(getProfileCards(page)).toHaveCount(remainingCount);
  }
  await captureScreen(page, 'picks-finished');
});

test('likes', async ({ createMember, openApp }) => {
  const comment = 'Manda um presente por Western Union?';
  await sendLike(await createMember('camila'), mateo, { comment });
  await sendLike(await createMember('emma'), mateo);
  const yuki = await createMember('yuki', { priorityLikeBalance: 1, verified: true });
  await sendLike(yuki, mateo, { priority: true, comment: '素敵な写真ですね！' });
  const page = await openApp(mateo);
  await openTab(page, 'likes');
  await captureState(page, 'likes-free', '3 likes');

  await mateo.callApi('POST /purchases', {
    productId: 'plus_monthly',
    storeTransactionId: mateo.id,
  });
  await page.reload();
  await openTab(page, 'likes');
  await expect(getProfileCards(page)).toHaveCount(3);
  await captureScreen(page, 'likes-paid');
  await captureScreen(page, 'likes-scam-warning', () =>
    scrollToElement(getProfileCards(page, 'Camila')),
  );
  await getProfileCards(page, 'Yuki').click();
  await captureScreen(page, 'profile-detail-like');
});

test('empty lists', async ({ openApp }) => {
  const page = await openApp(mateo);
  await captureTabs(page, 'empty', page.getByRole('heading', { name: /^No / }));
});

test('loading and failed lists', async ({ createDevice }) => {
  const page = await createDevice(mateo);
  const failRequests = await holdRequests(page, '/{feed,picks,likes}*');
  await page.goto('/');
  await captureTabs(page, 'loading', page.getByRole('progressbar'));
  failRequests();
  await captureTabs(page, 'error', getButton(page, 'Retry'));
});

test('offline lists and unavailable profile', async ({ createMember, openApp }) => {
  const yuki = await createMember('yuki');
  const page = await openApp(mateo);
  await expect(getProfileCards(page, 'Yuki')).toBeVisible();
  await yuki.callApi('POST /blocks', { blockedId: mateo.id });
  await getProfileCards(page, 'Yuki').click();
  await captureState(page, 'profile-detail-unavailable', 'This profile is no longer available');

  await sendLike(await createMember('hana'), mateo);
  await page.reload();
  await openTab(page, 'picks');
  await expect(getProfileCards(page, 'Hana')).toBeVisible();
  await page.context().setOffline(true);
  await captureTabs(page, 'offline', getOfflineBanner(page));
});

test('paused member', async ({ createMember, openApp }) => {
  await createMember('yuki');
  await mateo.callApi('PATCH /me', { paused: true });
  const page = await openApp(mateo);
  await expect(getProfileCards(page, 'Yuki')).toBeVisible();
  await captureScreen(page, 'feed-paused');
  await getButton(page, 'Boost').click();
  await captureState(page, 'boost-paused', 'Be seen first');
});

test('error boundary', async ({ createDevice }) => {
  const page = await createDevice(mateo);
  const incompleteProfile = { userId: mateo.id };
  await stubResponse(page, '/feed*', { json: { items: [incompleteProfile], nextCursor: null } });
  await page.goto('/');
  await captureState(page, 'app-crash', 'Your matches and messages are safe');
});
