import { getAppText } from '../support/appText';
import { dragTopCard, getProfileCards, openTab, sendLike } from '../support/discovery';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { getButton } from '../support/settings';

const LIST_ROUTES = new RegExp(`^${API_URL}/(feed|picks|likes)`);
const TAB_NAMES = ['Feed', 'Picks', 'Likes'];

let mateo;

const scrollBy = async (page, distance) => {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
};

const captureTabs = async (page, state, getIndicator) => {
  for (const name of TAB_NAMES) {
    await openTab(page, name);
    await expect(getIndicator()).toBeVisible();
    await captureScreen(page, `${name.toLowerCase()}-${state}`);
  }
};

test.beforeEach(async ({ createMember }) => {
  mateo = await createMember('mateo', { language: 'en' });
});

test('feed, profile detail and match', async ({ createMember, openApp }) => {
  await createMember('camila');
  await sendLike(await createMember('yuki', { verified: true }), mateo);
  const page = await openApp(mateo);
  await expect(page.getByText('Translated from Japanese')).toBeVisible();
  await captureScreen(page, 'feed-full');

  await dragTopCard(page, 130);
  await captureScreen(page, 'feed-drag-like');
  await page.mouse.move(0, 200, { steps: 6 });
  await captureScreen(page, 'feed-drag-pass');
  await page.mouse.move(page.viewportSize().width / 2 - 55, 200, { steps: 6 });
  await page.mouse.up();

  await getButton(page, 'Like with a comment').click();
  await page.getByRole('textbox').fill('Which trail would you take me on first?');
  await captureScreen(page, 'feed-comment');
  await page.getByRole('textbox').fill('Far too long. '.repeat(16));
  await captureScreen(page, 'feed-comment-too-long');
  await page.getByRole('textbox').clear();
  await getButton(page, 'Close').click();

  await getProfileCards(page, 'Yuki').click();
  await expect(page.getByText('Your hours together')).toBeVisible();
  await captureScreen(page, 'profile-detail');
  await scrollBy(page, 420);
  await captureScreen(page, 'profile-detail-scrolled');
  await scrollBy(page, 3000);
  await captureScreen(page, 'profile-detail-end');
  await getButton(page, 'More options').click();
  await captureScreen(page, 'profile-detail-menu');
  await getButton(page, 'Close').click();

  await getButton(page, 'Like').click();
  await expect(page.getByRole('heading', { name: 'It’s a match' })).toBeVisible();
  await captureScreen(page, 'match');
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
  await openTab(page, 'Picks');
  await expect(getProfileCards(page, 'Ananya')).toBeVisible();
  await captureScreen(page, 'picks-long-text');
  await getProfileCards(page, 'Ananya').click();
  await captureScreen(page, 'profile-detail-long-text');
});

test('picks', async ({ createMember, openApp }) => {
  const keys = ['camila', 'hana', 'beatriz', 'irene', 'amani'];
  for (const key of keys) await createMember(key);
  const page = await openApp(mateo);
  await openTab(page, 'Picks');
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
  await openTab(page, 'Likes');
  await expect(page.getByText('3 likes')).toBeVisible();
  await captureScreen(page, 'likes-free');

  await mateo.callApi('POST /purchases', {
    productId: 'plus_monthly',
    storeTransactionId: mateo.id,
  });
  await page.reload();
  await openTab(page, 'Likes');
  await expect(getProfileCards(page)).toHaveCount(3);
  await captureScreen(page, 'likes-paid');
  await scrollBy(page, 3000);
  await captureScreen(page, 'likes-scam-warning');
  await getProfileCards(page, 'Yuki').click();
  await captureScreen(page, 'profile-detail-like');
});

test('empty lists', async ({ openApp }) => {
  const page = await openApp(mateo);
  await captureTabs(page, 'empty', () => page.getByRole('heading', { name: /^No / }));
});

test('loading lists', async ({ openApp }) => {
  const page = await openApp(null);
  await page.route(LIST_ROUTES, () => {});
  await page.evaluate((token) => localStorage.setItem('sameMoon.token', token), mateo.token);
  await page.reload();
  await captureTabs(page, 'loading', () => page.getByRole('progressbar'));
});

test('failed lists', async ({ openApp }) => {
  const page = await openApp(mateo);
  await page.route(LIST_ROUTES, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await page.reload();
  await captureTabs(page, 'error', () => getButton(page, 'Retry'));
});

test('offline feed and unavailable profile', async ({ createMember, openApp }) => {
  const yuki = await createMember('yuki');
  const page = await openApp(mateo);
  await expect(getProfileCards(page, 'Yuki')).toBeVisible();
  await yuki.callApi('POST /blocks', { blockedId: mateo.id });
  await getProfileCards(page, 'Yuki').click();
  await expect(page.getByText('This profile is no longer available')).toBeVisible();
  await captureScreen(page, 'profile-detail-unavailable');

  await createMember('hana');
  await page.reload();
  await expect(getProfileCards(page, 'Hana')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByRole('status')).toBeVisible();
  await captureScreen(page, 'feed-offline');
});

test('paused member', async ({ createMember, openApp }) => {
  await createMember('yuki');
  await mateo.callApi('PATCH /me', { paused: true });
  const page = await openApp(mateo);
  await expect(getProfileCards(page, 'Yuki')).toBeVisible();
  await captureScreen(page, 'feed-paused');
  await getButton(page, 'Boost').click();
  await expect(page.getByText('Be seen first')).toBeVisible();
  await captureScreen(page, 'boost-paused');
});

test('right to left', async ({ createMember, openApp }) => {
  const omar = await createMember('omar', { tier: 'plus' });
  await sendLike(await createMember('yuki'), omar, { comment: '素敵な写真ですね！' });
  const page = await openApp(omar, { locale: 'ar-EG' });
  const card = page.getByRole('button', { name: 'Yuki' }).first();
  await expect(card).toBeVisible();
  await captureScreen(page, 'feed-rtl');
  for (const tabKey of ['picks', 'likes']) {
    await openTab(page, getAppText(`navigation.${tabKey}`, 'ar'));
    await expect(card).toBeVisible();
    await captureScreen(page, `${tabKey}-rtl`);
  }
  await card.click();
  await page.getByText(getAppText('profile.hoursTogether', 'ar')).scrollIntoViewIfNeeded();
  await scrollBy(page, 240);
  await captureScreen(page, 'profile-detail-rtl');
  await getButton(page, getAppText('feed.like', 'ar')).click();
  await expect(page.getByRole('heading', { name: getAppText('match.title', 'ar') })).toBeVisible();
  await captureScreen(page, 'match-rtl');
});
