import { setAppFake } from '../support/deviceStorage';
import { expect, test } from '../support/fixtures';
import { getButton, getHeading } from '../support/locators';
import { answerDialog, clickRow, openSetting } from '../support/navigation';

const HAVE_ENOUGH_DATA = 4;

test('acceptance 7: Verification pass', async ({ createMember, openApp }) => {
  const noah = await createMember('noah', { photoCount: 2 });
  const page = await openApp(noah, { permissions: ['camera'] });
  const badge = page.getByRole('img', { name: 'Verified' });

  await openSetting(page, 'Verify your photos');
  await getButton(page, 'Agree and continue').click();
  // In a browser, expo-camera reports that it is ready before the video has a frame.
  await expect(page.locator('video')).toHaveJSProperty('readyState', HAVE_ENOUGH_DATA);
  await getButton(page, 'Start scan').click();
  await expect(getHeading(page, 'You’re verified')).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(badge).toBeVisible();

  await setAppFake(page, 'photoPicker', 'samples');
  await clickRow(page, 'Edit profile');
  await clickRow(page, 'Photo 2');
  await getButton(page, 'Replace').click();
  const replacement = page.waitForResponse('**/photos/order');
  await answerDialog(page, 'Continue');
  await replacement;
  await getButton(page, 'Done').click();

  await expect(page.getByRole('button', { name: 'Verify your photos' })).toBeVisible();
  await expect(badge).toBeHidden();
});
