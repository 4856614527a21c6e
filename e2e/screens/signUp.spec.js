import { API_URL } from '../support/environment';
import { expect } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { getButton, getHeading } from '../support/settings';
import {
  advanceToStep,
  createSession,
  createStepAnswers,
  readDemoPhoto,
  test,
  uploadPhotos,
  waitForStep,
} from '../support/signUp';

test('sign-in', async ({ openApp, createPhone }) => {
  const page = await openApp(null);
  await expect(getButton(page, 'Sign in with Apple')).toBeVisible();
  await captureScreen(page, 'auth-welcome');

  await getButton(page, 'Language, English').click();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreen(page, 'auth-language');
  await getButton(page, 'Close').click();

  await getButton(page, 'Continue with phone').click();
  await page.getByLabel('Phone number').fill('0770');
  await getButton(page, 'Send code').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth-phone-error');

  await page.getByRole('button', { name: 'Country' }).click();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreen(page, 'auth-country');
  await getButton(page, 'Close').click();

  await page.getByLabel('Phone number').fill(createPhone());
  await getButton(page, 'Send code').click();
  await page.getByLabel('Six-digit code').fill('482');
  await captureScreen(page, 'auth-code');
});

test('account loading, failure and ban', async ({ openApp }) => {
  const page = await openApp(null);
  const accountRequest = new Promise((resolve) => page.route(`${API_URL}/me`, resolve));
  await getButton(page, 'Sign in with Apple').click();
  await expect(page.getByLabel('Loading')).toBeVisible();
  await captureScreen(page, 'auth-account-loading');

  await (await accountRequest).fulfill({ status: 500, json: { code: 'internal_error' } });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'auth-account-error');

  const ban = { code: 'account_banned', banReason: 'scam', supportEmail: 'support@example.com' };
  await page.route(`${API_URL}/me`, (route) => route.fulfill({ status: 401, json: ban }));
  await page.reload();
  await expect(getButton(page, 'Contact support')).toBeVisible();
  await captureScreen(page, 'auth-banned');
});

test('onboarding steps', async ({ openApp, createPhone }) => {
  const page = await openApp(await createSession(createPhone()));

  for (const [stepKey, answerStep] of Object.entries(createStepAnswers(page))) {
    await waitForStep(page, stepKey);
    await answerStep?.();
    await captureScreen(page, `onboarding-${stepKey}`);
    await page.getByRole('button', { name: /^(Continue|Looks good)$/ }).click();
  }

  await expect(getHeading(page, 'Preferences')).toBeVisible();
  await captureScreen(page, 'preferences-new-member');
});

test('onboarding photo states', async ({ openApp, createPhone }) => {
  const page = await openApp(await createSession(createPhone()));
  await advanceToStep(page, 'photos');
  await createStepAnswers(page).photos();

  await uploadPhotos(page, [readDemoPhoto('pablo-es-man-3.webp', 'reject.jpg')]);
  await expect(page.getByText('Not added')).toBeVisible();
  await captureScreen(page, 'onboarding-photo-rejected');

  await getButton(page, 'Photo 2').click();
  await expect(getButton(page, 'Make main photo')).toBeVisible();
  await captureScreen(page, 'onboarding-photo-menu');

  await getButton(page, 'Remove').click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'onboarding-photo-remove');
  await getButton(page, 'Cancel').click();

  await page.route(`${API_URL}/photos`, () => {});
  await uploadPhotos(page, [readDemoPhoto('pablo-es-man-3.webp')]);
  await expect(page.getByLabel('Uploading photo')).toBeVisible();
  await captureScreen(page, 'onboarding-photo-uploading');
});

test('preferences', async ({ openApp, createMember }) => {
  const member = await createMember('noah');
  const preferences = { countries: ['AR', 'JP', 'ES'], ageMin: 25, ageMax: 38, genders: ['woman'] };
  await member.callApi('PUT /preferences', preferences);
  const page = await openApp(member);
  await getButton(page, 'Preferences').click();
  await expect(getButton(page, 'Remove Japan')).toBeVisible();
  await captureScreen(page, 'preferences-full');

  await getButton(page, 'Select all 126').click();
  await getButton(page, 'Clear all').click();
  await page.getByRole('searchbox').fill('Atlantis');
  await getButton(page, 'Save and see people').click();
  await expect(page.getByRole('alert').first()).toBeVisible();
  await captureScreen(page, 'preferences-error');

  await page.getByRole('switch').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await page.context().setOffline(true);
  await expect(page.getByText('You’re offline. Connect to continue.')).toBeVisible();
  await captureScreen(page, 'preferences-offline');
});
