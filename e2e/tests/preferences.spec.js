import { updatePreferences } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getButton, getProfileCards } from '../support/locators';

test('acceptance 1: Preferences rebuild the feed', async ({ createMember, openApp }) => {
  const member = await createMember('noah');
  await updatePreferences(member, { countries: ['US'] });
  await createMember('yuki', { verified: true });
  await createMember('camila');
  const page = await openApp(member);
  await getButton(page, 'Open Preferences').click();

  await page.getByRole('switch', { name: 'Home country only', checked: true }).click();
  for (const country of ['Japan', 'Brazil']) {
    await page.getByRole('searchbox').fill(country);
    await page.getByRole('checkbox', { name: country }).click();
  }
  await getButton(page, 'Save and see people').click();

  await expect(getProfileCards(page, 'Yuki')).toBeVisible();
  await getButton(page, 'Pass').click();
  await expect(getProfileCards(page, 'Camila')).toBeVisible();
});

test('dragging a thumb changes the saved age range', async ({ createMember, openApp }) => {
  const member = await createMember('noah', { age: 30 });
  const page = await openApp(member);
  await getButton(page, 'Preferences').click();

  await page.getByRole('slider', { name: 'Maximum age' }).dragTo(page.getByTestId('age-slider'));
  await getButton(page, 'Save and see people').click();

  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
  const { preferences } = await member.callApi('GET /me');
  expect([58, 59]).toContain(preferences.ageMax);
});
