import { getSignInCode } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getButton, getControl } from '../support/locators';
import { requestCode, signInWithPhone, waitForStep } from '../support/signUp';

const SEEDED_MEMBER_PHONE = '+12025550101';

test('a returning member signs in by phone and lands on the feed', async ({ openApp }) => {
  const page = await openApp(null);

  await signInWithPhone(page, SEEDED_MEMBER_PHONE);

  await expect(page.getByRole('tab', { name: 'Feed', selected: true })).toBeVisible();
});

test('the right code works after a wrong one', async ({ openApp, createPhone }) => {
  const phone = createPhone();
  const page = await openApp(null);
  await requestCode(page, phone);
  const code = await getSignInCode(phone);

  await page.getByLabel('Six-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
  await page.getByLabel('Six-digit code').fill(code);

  await waitForStep(page, 'language');
});

test('Sign in with Apple starts onboarding for a new member', async ({ openApp }) => {
  const page = await openApp(null);

  await getButton(page, 'Sign in with Apple').click();

  await waitForStep(page, 'language');
});

test('a revoked token returns to Welcome', async ({ openApp, createMember }) => {
  const member = await createMember('noah');
  const page = await openApp(member);
  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();

  await member.callApi('POST /auth/sign-out');

  await expect(getButton(page, 'Continue with phone')).toBeVisible();
});

test('choosing Arabic on Welcome restarts the app right to left', async ({ openApp }) => {
  const page = await openApp(null);

  await getButton(page, 'Language, English').click();
  await page.getByRole('searchbox').fill('arabic');
  await page.getByRole('radio').click();
  await getControl(page, 'button', 'common.restart', 'ar').click();

  await expect(page.locator('body')).toHaveAttribute('dir', 'rtl');
  await expect(page.getByRole('button', { name: 'العربية' })).toBeVisible();
});

test('the dev panel signs in with one tap', async ({ openApp }) => {
  const page = await openApp(null);

  await getButton(page, 'Dev panel').click();
  await page.getByRole('button', { name: 'Noah' }).click();

  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
  await expect(getButton(page, 'Dev panel')).toBeHidden();
});
