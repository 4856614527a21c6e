import { setAppFake } from '../support/deviceStorage';
import { expect, test } from '../support/fixtures';
import { scrollToElement } from '../support/input';
import { getButton } from '../support/locators';
import { clickRow } from '../support/navigation';
import { abortNextRequest } from '../support/network';
import { captureScreen, captureState } from '../support/screenshots';

let mateo;

test.beforeEach(async ({ createMember }) => {
  mateo = await createMember('mateo', { language: 'en', boostBalance: 2, likesUsedToday: 10 });
  await createMember('yuki');
});

test('store loading', async ({ openApp }) => {
  const page = await openApp(mateo);
  await setAppFake(page, 'billing', 'slow');
  await getButton(page, 'Like').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'store-loading');
});

test('store', async ({ openApp }) => {
  const page = await openApp(mateo);
  await setAppFake(page, 'billing', 'unavailable');
  await getButton(page, 'Like').click();
  await captureState(page, 'store-unavailable', 'The Store isn’t available');

  await setAppFake(page, 'billing', 'cancellation');
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Get Plus')).toBeVisible();
  await captureScreen(page, 'store-out-of-likes');
  await getButton(page, 'Get Plus').click();
  await captureState(page, 'store-cancelled', 'Purchase cancelled');

  await setAppFake(page, 'billing', 'failure');
  await getButton(page, 'Get Plus').click();
  await expect(page.getByText('didn’t go through')).toBeVisible();
  await captureScreen(page, 'store-failed', () =>
    scrollToElement(page.getByRole('link', { name: 'Terms' })),
  );

  await setAppFake(page, 'billing', 'success');
  await abortNextRequest(page, '/purchases');
  await getButton(page, 'Get Plus').click();
  await captureState(page, 'store-unrecorded', 'Your purchase is safe');
  await getButton(page, 'Retry').click();
  await captureState(page, 'store-success', 'Welcome to Plus');

  await getButton(page, 'Continue').click();
  await getButton(page, 'Priority Like').click();
  await captureState(page, 'store-plus-member', 'Active until');
  await clickRow(page, 'Priority Likes: 5');
  await captureState(page, 'store-pack-success', 'Added to your balance');
});

test('boost', async ({ openApp }) => {
  const page = await openApp(mateo);
  await getButton(page, 'Boost').click();
  await captureState(page, 'boost-idle', 'Be seen first');
  await getButton(page, 'Boost my profile').click();
  await expect(page.getByRole('timer')).toBeVisible();
  await captureScreen(page, 'boost-active');
  await getButton(page, 'Add another hour').click();
  await captureScreen(page, 'boost-confirmation');
  await getButton(page, 'Continue').click();
  await captureState(page, 'boost-queued', '1 more Boost starts next');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'feed-boost');
});
