import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { getButton, setAppFake } from '../support/settings';

let mateo;

test.beforeEach(async ({ createMember }) => {
  mateo = await createMember('mateo', { language: 'en', boostBalance: 2, likesUsedToday: 10 });
  await createMember('yuki');
});

test('store', async ({ openApp }) => {
  const page = await openApp(mateo);
  await setAppFake(page, 'billing', 'unavailable');
  await getButton(page, 'Like').click();
  await expect(page.getByText('The Store isn’t available')).toBeVisible();
  await captureScreen(page, 'store-unavailable');

  await setAppFake(page, 'billing', 'cancellation');
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Get Plus')).toBeVisible();
  await captureScreen(page, 'store-out-of-likes');
  await getButton(page, 'Get Plus').click();
  await expect(page.getByText('Purchase cancelled')).toBeVisible();
  await captureScreen(page, 'store-cancelled');

  await setAppFake(page, 'billing', 'failure');
  await getButton(page, 'Get Plus').click();
  await expect(page.getByText('didn’t go through')).toBeVisible();
  await page.getByRole('link', { name: 'Terms' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'store-failed');

  await setAppFake(page, 'billing', 'success');
  await page.route(`${API_URL}/purchases`, (route) => route.abort(), { times: 1 });
  await getButton(page, 'Get Plus').click();
  await expect(page.getByText('Your purchase is safe')).toBeVisible();
  await captureScreen(page, 'store-unrecorded');
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Welcome to Plus')).toBeVisible();
  await captureScreen(page, 'store-success');

  await getButton(page, 'Continue').click();
  await getButton(page, 'Priority Like').click();
  await expect(page.getByText('Active until')).toBeVisible();
  await captureScreen(page, 'store-plus-member');
});

test('boost', async ({ openApp }) => {
  const page = await openApp(mateo);
  await getButton(page, 'Boost').click();
  await expect(page.getByText('Be seen first')).toBeVisible();
  await captureScreen(page, 'boost-idle');
  await getButton(page, 'Boost my profile').click();
  await expect(page.getByRole('timer')).toBeVisible();
  await captureScreen(page, 'boost-active');
  await getButton(page, 'Add another hour').click();
  await captureScreen(page, 'boost-confirmation');
  await getButton(page, 'Continue').click();
  await expect(page.getByText('1 more Boost starts next')).toBeVisible();
  await captureScreen(page, 'boost-queued');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'feed-boost');
});
