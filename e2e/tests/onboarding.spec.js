import { createSession } from '../support/api';
import { setAppFake } from '../support/deviceStorage';
import { expect, test, TEST_AGE } from '../support/fixtures';
import { getButton } from '../support/locators';
import {
  advanceToStep,
  completeOnboarding,
  readDemoPhoto,
  uploadPhotos,
  waitForStep,
} from '../support/signUp';

for (const timezoneId of ['Asia/Tokyo', 'America/Los_Angeles']) {
  test(`a birth date entered in ${timezoneId} keeps its day`, async ({ openApp, createPhone }) => {
    const member = await createSession(createPhone());
    const page = await openApp(member, { timezoneId });

    await completeOnboarding(page);

    const { profile } = await member.callApi('GET /me');
    const birthDate = `${new Date().getFullYear() - TEST_AGE}-01-01`;
    expect(profile).toMatchObject({ birthDate, timeZone: timezoneId });
  });
}

test('onboarding resumes after a restart', async ({ openApp, createPhone }) => {
  const page = await openApp(await createSession(createPhone()));
  await advanceToStep(page, 'birthDate');

  await page.reload();

  await waitForStep(page, 'birthDate');
  await getButton(page, 'Back').click();
  await expect(page.getByLabel('First name')).toHaveValue('Pablo');
});

test('acceptance 11: Photo moderation', async ({ openApp, createPhone }) => {
  const member = await createSession(createPhone());
  const page = await openApp(member);
  await advanceToStep(page, 'photos');

  await uploadPhotos(page, [readDemoPhoto('pablo-es-man-1.webp', 'reject.jpg')]);

  await expect(page.getByRole('alert')).toContainText('It doesn’t meet our photo guidelines');
  expect((await member.callApi('GET /me')).photos).toEqual([]);
});

test('the dev photo picker supplies sample photos', async ({ openApp, createPhone }) => {
  const page = await openApp(await createSession(createPhone()));
  await advanceToStep(page, 'photos');
  await setAppFake(page, 'photoPicker', 'samples');

  await getButton(page, 'Add a photo').first().click();

  await expect(getButton(page, 'Photo 3')).toBeVisible();
});
