import { setAppFake } from '../support/deviceStorage';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { getButton, getHeading } from '../support/locators';
import { clickRow, openSetting } from '../support/navigation';
import { stubResponse } from '../support/network';
import { captureScreen, captureState, waitForRendering } from '../support/screenshots';

test('scan and its results', async ({ createMember, openApp, setFakes }) => {
  const page = await openApp(await createMember('robin', { role: 'member' }));
  await setAppFake(page, 'camera', 'samples');
  await openSetting(page, 'Verify your photos');
  await captureState(page, 'verification-consent', 'Verify your photos');
  await getButton(page, 'Agree and continue').click();
  await captureState(page, 'verification-forward', 'Fit your face in the oval');

  await stubResponse(page, '/verification', { status: 429, json: { code: 'rate_limited' } });
  await captureScreen(page, 'verification-turning', async () => {
    await getButton(page, 'Start scan').click();
    await expect(getHeading(page, 'Turn your head to one side')).toBeVisible();
    await waitForRendering(page);
  });
  await expect(getButton(page, 'Start scan')).toBeEnabled();
  await captureState(page, 'verification-upload-error', 'Too many tries');
  await page.unrouteAll();

  await setFakes({ faceMatcher: 'mismatch' });
  await getButton(page, 'Start scan').click();
  await captureState(page, 'verification-failed', 'We couldn’t verify you');

  await setFakes({ faceMatcher: 'match' });
  await getButton(page, 'Try again').click();
  await getButton(page, 'Start scan').click();
  await captureState(page, 'verification-verified', 'You’re verified');
});

test('denied permission, camera error and pending result', async ({
  createMember,
  openApp,
  setFakes,
}) => {
  const page = await openApp(await createMember('noah'));
  await setAppFake(page, 'camera', 'denied');
  await openSetting(page, 'Verify your photos');
  await getButton(page, 'Agree and continue').click();
  await captureState(page, 'verification-denied', 'Allow camera access');
  await getButton(page, 'Back').click();

  await setAppFake(page, 'camera', 'samples');
  await page.route(`${API_URL}/dev/photos/*`, (route) => route.abort());
  await clickRow(page, 'Verify your photos');
  await getButton(page, 'Agree and continue').click();
  await captureState(page, 'verification-camera-error', 'The camera isn’t available');

  await page.unroute(`${API_URL}/dev/photos/*`);
  await setFakes({ faceMatcher: 'failing' });
  await getButton(page, 'Try again').click();
  await getButton(page, 'Start scan').click();
  await captureState(page, 'verification-pending', 'We’re checking your selfie');
});

test('too few photos', async ({ createMember, openApp }) => {
  const page = await openApp(await createMember('noah', { photoCount: 1 }));
  await openSetting(page, 'Verify your photos');
  await captureState(page, 'verification-photos-needed', 'Photos come first');
});
