import { getLikeCount, sendLike } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getButton, getProfileCards } from '../support/locators';
import { openTab } from '../support/navigation';

let mateo;

test.beforeEach(async ({ createMember }) => {
  mateo = await createMember('mateo', {
    language: 'en',
    priorityLikeBalance: 1,
    likesUsedToday: 9,
  });
});

test('acceptance 3: Free like limit', async ({ createMember, openApp }) => {
  await sendLike(mateo, await createMember('hana'));
  const yuki = await createMember('yuki');
  const page = await openApp(mateo);

  await getButton(page, 'Like').click();

  await expect(page.getByRole('heading', { name: 'Store' })).toBeVisible();
  await expect(page.getByText(/^Your likes return in \d/)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getProfileCards(page, 'Yuki')).toBeVisible();
  expect(await getLikeCount(yuki)).toBe(0);
});

test('acceptance 4: Likes page by tier', async ({ createMember, openApp }) => {
  for (const key of ['yuki', 'camila', 'emma']) await sendLike(await createMember(key), mateo);
  const page = await openApp(mateo);

  await openTab(page, 'likes');

  await expect(page.getByRole('heading', { name: '3 likes' })).toBeVisible();
  await expect(getButton(page, 'Someone likes you')).toHaveCount(3);
  await expect(getProfileCards(page)).toHaveCount(0);

  await getButton(page, 'Get Plus').click();
  await expect(page.getByRole('heading', { name: 'Store' })).toBeVisible();
  await getButton(page, 'Get Plus').click();
  await getButton(page, 'Continue').click();

  await expect(getProfileCards(page)).toContainText(['Emma', 'Camila', 'Yuki']);
});

test('acceptance 5: Priority Like order', async ({ createMember, openApp }) => {
  const yuki = await createMember('yuki', { language: 'en', tier: 'plus' });
  await sendLike(await createMember('hugo'), yuki);
  const yukiPage = await openApp(yuki);
  await openTab(yukiPage, 'likes');
  const mateoPage = await openApp(mateo);

  await getButton(mateoPage, 'Priority Like').click();
  await expect(getProfileCards(yukiPage, 'Mateo')).toBeVisible();
  await sendLike(await createMember('diego'), yuki);

  await expect(getProfileCards(yukiPage)).toContainText(['Mateo', 'Diego', 'Hugo']);
});

test('a queued like over the limit returns with its comment', async ({ createMember, openApp }) => {
  await createMember('yuki');
  const page = await openApp(mateo);
  await getButton(page, 'Like with a comment').click();
  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'Your comment' }).fill('Lovely mountains!');
  await getButton(page, 'Send like').click();
  await sendLike(mateo, await createMember('hana'));

  await page.context().setOffline(false);

  await expect(page.getByText('You’re out of likes for today')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Like with a comment').click();
  await expect(page.getByRole('textbox')).toHaveValue('Lovely mountains!');
});
