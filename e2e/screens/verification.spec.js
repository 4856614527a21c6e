import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { clickRow, getButton, getHeading, openSetting, setAppFake } from '../support/settings';

const captureState = async (page, heading, name) => {
  await expect(getHeading(page, heading)).toBeVisible();
  await captureScreen(page, `verification-${name}`);
};

test('scan and its results', async ({ createMember, openApp, setFakes }) => {
  const page = await openApp(await createMember('robin', { role: 'member' }));
  await setAppFake(page, 'camera', 'samples');
  await openSetting(page, 'Verify your photos');
  await captureState(page, 'Verify your photos', 'consent');
  await getButton(page, 'Agree and continue').click();
  await captureState(page, 'Fit your face in the oval', 'forward');

  await page.route(
    `${API_URL}/verification`,
    (route) => route.fulfill({ status: 429, json: { code: 'rate_limited' } }),
    { times: 1 },
  );
  await getButton(page, 'Start scan').click();
  await captureState(page, 'Turn your head to one side', 'turning');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'verification-upload-error');

  await setFakes({ faceMatcher: 'mismatch' });
  await getButton(page, 'Start scan').click();
  await captureState(page, 'We couldn’t verify you', 'failed');

  await setFakes({ faceMatcher: 'match' });
  await getButton(page, 'Try again').click();
  await getButton(page, 'Start scan').click();
  await captureState(page, 'You’re verified', 'verified');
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
  await captureState(page, 'Allow camera access', 'denied');
  await getButton(page, 'Back').click();

  await setAppFake(page, 'camera', 'samples');
  await page.route(`${API_URL}/dev/photos/*`, (route) => route.abort());
  await clickRow(page, 'Verify your photos');
  await getButton(page, 'Agree and continue').click();
  await captureState(page, 'The camera isn’t available', 'camera-error');

  await page.unroute(`${API_URL}/dev/photos/*`);
  await setFakes({ faceMatcher: 'failing' });
  await getButton(page, 'Try again').click();
  await getButton(page, 'Start scan').click();
  await captureState(page, 'We’re checking your selfie', 'pending');
});

test('too few photos', async ({ createMember, openApp }) => {
  const page = await openApp(await createMember('noah', { photoCount: 1 }));
  await openSetting(page, 'Verify your photos');
  await captureState(page, 'Photos come first', 'photos-needed');
});
