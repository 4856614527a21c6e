import { json } from 'node:stream/consumers';

import { expect, test, TEST_AGE } from '../support/fixtures';
import { getButton, getHeading } from '../support/locators';
import { answerDialog, clickRow, openSetting } from '../support/navigation';

let noah;
let page;

test.beforeEach(async ({ createMember, openApp }) => {
  noah = await createMember('noah');
  page = await openApp(noah);
});

test('other members see an edited profile', async ({ createMember }) => {
  const emma = await createMember('emma');

  await openSetting(page, 'Edit profile');
  await page.getByRole('textbox', { name: 'First name' }).fill('  Noé ');
  await page.getByRole('radio', { name: 'Marriage' }).click();
  await page.getByRole('textbox', { name: 'In your own words' }).fill('Letters, then flights.');
  await getButton(page, 'Save').click();

  await expect(getHeading(page, `Noé, ${TEST_AGE}`)).toBeVisible();
  expect(await emma.callApi(`GET /profiles/${noah.id}`)).toMatchObject({
    name: 'Noé',
    lookingFor: 'marriage',
    distanceText: { originalText: 'Letters, then flights.' },
  });
});

test('a deleted account is signed out and hidden at once', async ({ createMember }) => {
  const emma = await createMember('emma');

  await openSetting(page, 'Account and privacy', 'Delete account');
  await expect(getHeading(page, 'Before you go')).toBeVisible();
  await getButton(page, 'Delete account').click();
  await answerDialog(page, 'Delete');

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(getButton(page, 'Continue with phone')).toBeVisible();
  await expect(noah.callApi('GET /me')).rejects.toThrow('401');
  await expect(emma.callApi(`GET /profiles/${noah.id}`)).rejects.toThrow('404');
});

test('the data download is a JSON file about the member', async () => {
  await openSetting(page, 'Account and privacy');

  const download = page.waitForEvent('download');
  await clickRow(page, 'Download my data');

  const exportedData = await json(await (await download).createReadStream());
  expect(JSON.stringify(exportedData)).toContain(noah.id);
});
