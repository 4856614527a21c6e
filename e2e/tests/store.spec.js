import { setAppFake } from '../support/deviceStorage';
import { expect, test } from '../support/fixtures';
import { getButton, getProfileCards } from '../support/locators';
import { abortNextRequest } from '../support/network';

let mateo;

const getTier = async () => (await mateo.callApi('GET /me')).tier;

test.beforeEach(async ({ createMember }) => {
  mateo = await createMember('mateo', { language: 'en', boostBalance: 1 });
});

test('acceptance 6: Boost countdown', async ({ createMember, openApp }) => {
  await createMember('hugo', { tier: 'unlimited', verified: true });
  const yukiPage = await openApp(await createMember('yuki', { language: 'en' }));
  await expect(getProfileCards(yukiPage, 'Hugo')).toBeVisible();
  const page = await openApp(mateo);
  // With a running device clock, "60:00" is on screen for only one second.
  await page.clock.setFixedTime(new Date());
  await getButton(page, 'Boost').click();

  await getButton(page, 'Boost my profile').click();

  await expect(page.getByRole('timer')).toHaveText('60:00');
  await expect(page.getByText('Boosts left: 0')).toBeVisible();
  await yukiPage.reload();
  await expect(getProfileCards(yukiPage, 'Mateo')).toBeVisible();
});

test.describe('buying Plus', () => {
  let page;

  test.beforeEach(async ({ createMember, openApp }) => {
    await createMember('yuki');
    page = await openApp(mateo);
    await getButton(page, 'Priority Like').click();
  });

  test('a cancelled purchase grants nothing', async () => {
    await setAppFake(page, 'billing', 'cancellation');

    await getButton(page, 'Get Plus').click();

    await expect(page.getByText('Purchase cancelled. You weren’t charged.')).toBeVisible();
    expect(await getTier()).toBe('free');
  });

  test('a failed purchase grants nothing', async () => {
    await setAppFake(page, 'billing', 'failure');

    await getButton(page, 'Get Plus').click();

    await expect(page.getByText('The purchase didn’t go through.')).toBeVisible();
    expect(await getTier()).toBe('free');
  });

  test('a purchase that the server missed is recorded after a restart', async () => {
    await abortNextRequest(page, '/purchases');
    await getButton(page, 'Get Plus').click();
    await expect(page.getByText('Your purchase is safe')).toBeVisible();

    await page.reload();

    await expect.poll(getTier).toBe('plus');
  });
});
