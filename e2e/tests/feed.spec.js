import { getLikeCount, sendLike } from '../support/api';
import { getAppText } from '../support/appText';
import { expect, test } from '../support/fixtures';
import { dragTopCard } from '../support/input';
import { getButton, getProfileCards } from '../support/locators';
import { openTab } from '../support/navigation';

const EMPTY_FEED_TITLE = getAppText('feed.emptyTitle');

let mateo;
let yuki;

test.beforeEach(async ({ createMember }) => {
  mateo = await createMember('mateo', { language: 'en', timeZone: 'Africa/Lagos' });
  yuki = await createMember('yuki', { language: 'en', timeZone: 'Asia/Tokyo' });
});

test('acceptance 12: Time difference', async ({ openApp }) => {
  const page = await openApp(mateo);

  await getProfileCards(page, 'Yuki').click();

  await expect(page.getByText('Your hours together')).toBeVisible();
  await expect(page.getByText('+8 h', { exact: true })).toBeVisible();
});

test('a swipe to the right sends a like', async ({ openApp }) => {
  const page = await openApp(mateo);

  await dragTopCard(page, 200);
  await page.mouse.up();

  await expect(page.getByText(EMPTY_FEED_TITLE)).toBeVisible();
  await expect.poll(() => getLikeCount(yuki)).toBe(1);
});

test('a swipe to the left passes', async ({ openApp }) => {
  const page = await openApp(mateo);

  await dragTopCard(page, -200);
  await page.mouse.up();

  await expect.poll(async () => (await mateo.callApi('GET /feed')).items).toEqual([]);
  expect(await getLikeCount(yuki)).toBe(0);
});

test('a short drag returns the card unchanged', async ({ openApp }) => {
  const page = await openApp(mateo);
  const firstPhoto = page.getByRole('img', { name: 'Yuki, photo 1 of 3' });
  const { x: initialX } = await firstPhoto.boundingBox();

  await dragTopCard(page, 22);
  await page.mouse.up();

  await expect.poll(async () => (await firstPhoto.boundingBox()).x).toBeCloseTo(initialX);
});

test('a match is shown on both phones', async ({ openApp }) => {
  await sendLike(yuki, mateo);
  const yukiPage = await openApp(yuki);
  await expect(yukiPage.getByText(EMPTY_FEED_TITLE)).toBeVisible();
  const mateoPage = await openApp(mateo);

  await getButton(mateoPage, 'Like').click();

  await expect(mateoPage.getByText('You and Yuki like each other.')).toBeVisible();
  await expect(yukiPage.getByText('You and Mateo like each other.')).toBeVisible();
});

test('Say hello opens a chat that starts with the comment of the like', async ({ openApp }) => {
  await sendLike(yuki, mateo);
  const page = await openApp(mateo);

  await getButton(page, 'Like with a comment').click();
  await page.getByRole('textbox', { name: 'Your comment' }).fill('Lovely mountains!');
  await getButton(page, 'Send like').click();
  await getButton(page, 'Say hello').click();

  await expect(page.getByTestId('message-list').getByText('Lovely mountains!')).toBeVisible();
});

test('liking a pick removes that profile from the picks and the feed', async ({ openApp }) => {
  const page = await openApp(mateo);
  await openTab(page, 'picks');

  await getButton(page, 'Like: Yuki').click();

  await expect(page.getByText('That’s everyone for today')).toBeVisible();
  await openTab(page, 'feed');
  await expect(page.getByText(EMPTY_FEED_TITLE)).toBeVisible();
  await expect.poll(() => getLikeCount(yuki)).toBe(1);
});
