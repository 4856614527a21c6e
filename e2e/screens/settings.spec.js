import { randomUUID } from 'node:crypto';

import { setAppFake } from '../support/deviceStorage';
import { expect, test } from '../support/fixtures';
import { scrollToElement } from '../support/input';
import { getButton, getHeading } from '../support/locators';
import { answerDialog, clickRow, openSetting, openTab } from '../support/navigation';
import { stubResponse } from '../support/network';
import { captureScreen, captureState } from '../support/screenshots';

test('profile tab', async ({ createMember, openApp }) => {
  const mateo = await createMember('mateo', { language: 'en', likesUsedToday: 3, boostBalance: 1 });
  await mateo.callApi('POST /boosts/activate', { activationId: randomUUID() });
  const page = await openApp(mateo);
  await openTab(page, 'profile');
  await captureState(page, 'settings-profile-tab', 'Likes left');

  await page.context().setOffline(true);
  await expect(page.getByRole('status')).toBeVisible();
  await captureScreen(page, 'settings-profile-tab-offline');
});

test('profile tab of a paused member with a long name', async ({ createMember, openApp }) => {
  const member = await createMember('ananya', {
    name: 'Ananya Lakshmi Venkataraghavan Subramani',
    language: 'en',
    tier: 'unlimited',
    verified: true,
  });
  await member.callApi('PATCH /me', { paused: true });
  const page = await openApp(member);
  await openTab(page, 'profile');
  await expect(getButton(page, 'Resume')).toBeVisible();
  await captureScreen(page, 'settings-profile-tab-paused');
});

test('photos in review and rejected', async ({ createMember, createDevice }) => {
  const noah = await createMember('noah');
  const account = await noah.callApi('GET /me');
  Object.assign(account.photos[1], { moderation: 'pending' });
  Object.assign(account.photos[2], { moderation: 'rejected', rejectReason: 'no_face' });
  const page = await createDevice(noah);
  await stubResponse(page, '/me', { json: account });
  await page.goto('/');
  await openSetting(page, 'Edit profile');
  await captureState(page, 'settings-edit-unapproved-photos', 'In review');
});

test('edit profile', async ({ createMember, openApp }) => {
  const page = await openApp(await createMember('noah', { verified: true }));
  await openSetting(page, 'Edit profile');
  await captureState(page, 'settings-edit', 'Photos');
  await captureScreen(page, 'settings-edit-about', () =>
    scrollToElement(getHeading(page, 'About you')),
  );
  await captureScreen(page, 'settings-edit-distance', () =>
    scrollToElement(getHeading(page, 'Handling distance')),
  );

  await getButton(page, 'Preview').click();
  await captureScreen(page, 'settings-edit-preview');
  await getButton(page, 'Close').click();

  await getButton(page, 'Add a photo').first().click();
  await captureScreen(page, 'settings-edit-badge-warning');
  await answerDialog(page, 'Cancel');

  await page.getByRole('textbox', { name: 'Year' }).fill('2020');
  await scrollToElement(getHeading(page, 'Photos'));
  await getButton(page, 'Save').click();
  await expect(page.getByText('You must be 18 or older')).toBeInViewport();
  await captureScreen(page, 'settings-edit-invalid');
  await getButton(page, 'Back').click();
  await captureState(page, 'settings-edit-discard', 'Discard your changes?');
});

test('language, time zone and hours', async ({ createMember, openApp }) => {
  const page = await openApp(await createMember('noah'), { timezoneId: 'Europe/Lisbon' });
  await openSetting(page, 'App language');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreen(page, 'settings-language');
  await getButton(page, 'Back').click();

  await clickRow(page, 'Time zone and hours');
  await expect(getButton(page, 'Update time zone')).toBeVisible();
  await captureScreen(page, 'settings-time');
  await getButton(page, 'Update time zone').click();
  await clickRow(page, 'Time zone');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreen(page, 'settings-time-zones');
  await getButton(page, 'Close').click();
  await page.getByLabel('Until').selectOption(String(8 * 60));
  await captureState(page, 'settings-time-invalid', 'Choose different start and end times.');
});

test('time zone offer', async ({ createMember, openApp }) => {
  const homePage = await openApp(await createMember('noah'));
  await homePage.waitForFunction(() =>
    localStorage.getItem('persist:device')?.includes('America/'),
  );
  const storageState = await homePage.context().storageState();

  const page = await openApp(null, { storageState, timezoneId: 'Asia/Tokyo' });

  await captureState(page, 'settings-time-zone-offer', 'In a new time zone?');
});

test('notifications', async ({ createMember, openApp }) => {
  const page = await openApp(await createMember('noah'));
  for (const permission of ['granted', 'undetermined', 'denied']) {
    await setAppFake(page, 'push', permission);
    await page.reload();
    await openSetting(page, 'Notifications');
    await expect(page.getByRole('switch', { name: 'Quiet hours' })).toBeVisible();
    await captureScreen(page, `settings-notifications-${permission}`);
  }
});

test('account and privacy', async ({ createMember, openApp }) => {
  const page = await openApp(await createMember('noah'));
  await openSetting(page, 'Account and privacy');
  await captureState(page, 'settings-account', 'Safety and help');

  await clickRow(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');
  await answerDialog(page, 'Cancel');

  await clickRow(page, 'Delete account');
  await captureState(page, 'settings-delete', 'Before you go');
  await getButton(page, 'Delete account').click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'settings-delete-dialog');
});
