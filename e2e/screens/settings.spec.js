import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import {
  answerDialog,
  clickRow,
  getButton,
  getHeading,
  openProfileTab,
  openSetting,
  setAppFake,
} from '../support/settings';

const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

test('profile tab', async ({ createMember, openApp }) => {
  const mateo = await createMember('mateo', { language: 'en', likesUsedToday: 3, boostBalance: 1 });
  await mateo.callApi('POST /boosts/activate', { activationId: randomUUID() });
  const page = await openApp(mateo);
  await openProfileTab(page);
  await expect(page.getByText('Likes left')).toBeVisible();
  await captureScreen(page, 'settings-profile-tab');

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
  await openProfileTab(page);
  await expect(getButton(page, 'Resume')).toBeVisible();
  await captureScreen(page, 'settings-profile-tab-paused');
});

test('edit profile', async ({ createMember, openApp }) => {
  const page = await openApp(await createMember('noah', { verified: true }));
  await openSetting(page, 'Edit profile');
  await expect(getHeading(page, 'Photos')).toBeVisible();
  await captureScreen(page, 'settings-edit');
  await scrollToTop(getHeading(page, 'About you'));
  await captureScreen(page, 'settings-edit-about');
  await scrollToTop(getHeading(page, 'Handling distance'));
  await captureScreen(page, 'settings-edit-distance');

  await getButton(page, 'Preview').click();
  await captureScreen(page, 'settings-edit-preview');
  await getButton(page, 'Close').click();

  await getButton(page, 'Add a photo').first().click();
  await captureScreen(page, 'settings-edit-badge-warning');
  await answerDialog(page, 'Cancel');

  await page.getByRole('textbox', { name: 'Year' }).fill('2020');
  await scrollToTop(getHeading(page, 'Photos'));
  await getButton(page, 'Save').click();
  await expect(page.getByText('You must be 18 or older')).toBeInViewport();
  await captureScreen(page, 'settings-edit-invalid');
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
  await page.getByLabel('Until').selectOption(String(8 * 60));
  await expect(page.getByText('Choose different start and end times.')).toBeVisible();
  await captureScreen(page, 'settings-time-invalid');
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
  await expect(getHeading(page, 'Safety and help')).toBeVisible();
  await captureScreen(page, 'settings-account');

  await clickRow(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');
  await answerDialog(page, 'Cancel');

  await clickRow(page, 'Delete account');
  await expect(getHeading(page, 'Before you go')).toBeVisible();
  await captureScreen(page, 'settings-delete');
  await getButton(page, 'Delete account').click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'settings-delete-dialog');
});
