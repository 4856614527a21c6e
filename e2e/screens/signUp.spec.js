import { createSession } from '../support/api';
import { getAppText } from '../support/appText';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { answerDialog, clickRow } from '../support/navigation';
import { holdRequests, stubResponse } from '../support/network';
import { captureScreen, captureState } from '../support/screenshots';
import {
  advanceToStep,
  createStepAnswers,
  readDemoPhoto,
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
  await page.getByLabel('Six-digit code').fill('482000');
  await captureState(page, 'auth-code-error', 'That code isn’t right');
});

test('restart for a right-to-left language', async ({ openApp }) => {
  const page = await openApp(null);
  await getButton(page, 'Language, English').click();
  await page.getByRole('searchbox').fill('arabic');
  await page.getByRole('radio').click();
  await captureState(page, 'auth-restart-dialog', getAppText('common.restartTitle', 'ar'));
});

test('account loading, failure and ban', async ({ openApp }) => {
  const page = await openApp(null);
  const failRequests = await holdRequests(page, '/me');
  await getButton(page, 'Sign in with Apple').click();
  await expect(page.getByLabel('Loading')).toBeVisible();
  await captureScreen(page, 'auth-account-loading');

  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'auth-account-error');

  const ban = { code: 'account_banned', banReason: 'scam', supportEmail: 'support@example.com' };
  await stubResponse(page, '/me', { status: 401, json: ban });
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

  await captureState(page, 'preferences-new-member', 'Preferences');
});

test('onboarding errors', async ({ openApp, createPhone }) => {
  const page = await openApp(await createSession(createPhone()));
  await getButton(page, 'Back').click();
  await captureState(page, 'onboarding-leave-dialog', 'Leave sign-up?');
  await answerDialog(page, 'Cancel');

  await advanceToStep(page, 'birthDate');
  await createStepAnswers(page).birthDate();
  await page.getByRole('textbox', { name: 'Year' }).fill('2020');
  await getButton(page, 'Continue').click();
  await captureState(page, 'onboarding-underage', 'You must be 18 or older');
});

test('home country sheet', async ({ openApp, createPhone }) => {
  const page = await openApp(await createSession(createPhone()));
  await advanceToStep(page, 'home');
  await clickRow(page, 'Home country');
  await captureState(page, 'onboarding-home-countries', 'Albania');
});

test('onboarding photo states', async ({ openApp, createPhone }) => {
  const page = await openApp(await createSession(createPhone()));
  await advanceToStep(page, 'photos');
  await createStepAnswers(page).photos();

  await uploadPhotos(page, [readDemoPhoto('pablo-es-man-3.webp', 'reject.jpg')]);
  await captureState(page, 'onboarding-photo-rejected', 'Not added');

  await getButton(page, 'Photo 2').click();
  await expect(getButton(page, 'Make main photo')).toBeVisible();
  await captureScreen(page, 'onboarding-photo-menu');

  await getButton(page, 'Remove').click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'onboarding-photo-remove');
  await getButton(page, 'Cancel').click();

  await holdRequests(page, '/photos');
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
  await captureState(page, 'preferences-offline', 'You’re offline. Connect to continue.');
});
