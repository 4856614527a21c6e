import { createMatch, createReport, decideReport, sendMessages } from '../support/api';
import { getAppText } from '../support/appText';
import { expect, test, TEST_AGE } from '../support/fixtures';
import { getButton, getHeading, getMessageInput } from '../support/locators';
import { answerDialog, clickRow, openChat, openSetting, openTab } from '../support/navigation';

const EMPTY_FEED_TITLE = getAppText('feed.emptyTitle');

let noah;
let emma;

test.beforeEach(async ({ createMember }) => {
  noah = await createMember('noah');
  emma = await createMember('emma');
});

test('acceptance 8: Block from chat', async ({ openApp }) => {
  await sendMessages(emma, await createMatch(noah, emma), ['Hello there']);
  const noahPage = await openApp(noah);
  const emmaPage = await openApp(emma);
  await openChat(noahPage, 'Emma');
  await openChat(emmaPage, 'Noah');

  await getButton(noahPage, 'More options').click();
  await getButton(noahPage, 'Block').click();
  await answerDialog(noahPage, 'Block');

  await expect(getHeading(emmaPage, 'This chat has ended')).toBeVisible();
  await expect(getMessageInput(emmaPage)).toBeHidden();
  await getButton(emmaPage, 'Back to Matches').click();
  for (const page of [noahPage, emmaPage]) {
    await expect(getHeading(page, 'No matches yet')).toBeVisible();
    await page.reload();
    await expect(getHeading(page, EMPTY_FEED_TITLE)).toBeVisible();
  }
});

test('acceptance 9: Report reaches moderators', async ({ createMember, openApp }) => {
  const moderator = await createMember('robin');
  const page = await openApp(noah);

  await getButton(page, `View profile: Emma, ${TEST_AGE}`).click();
  await getButton(page, 'More options').click();
  await clickRow(page.getByRole('dialog'), 'Report');
  await page.getByRole('radio', { name: 'Scam' }).click();
  await page.getByRole('textbox', { name: 'Details' }).fill('Asked me for a gift card');
  await getButton(page, 'Send report').click();
  await expect(page.getByText('Our team will review this.')).toBeVisible();
  await answerDialog(page, 'Done');

  await expect(getHeading(page, EMPTY_FEED_TITLE)).toBeVisible();
  await expect(noah.callApi(`GET /profiles/${emma.id}`)).rejects.toThrow('404');
  const moderatorPage = await openApp(moderator);
  await openSetting(moderatorPage, 'Moderator queue', `Emma, ${TEST_AGE} Scam`);
  await expect(moderatorPage.getByText('Asked me for a gift card')).toBeVisible();
  await expect(getButton(moderatorPage, 'Dismiss')).toBeEnabled();
  await decideReport(moderator, emma, { action: 'dismiss' });
});

test('a ban signs the member out and shows its reason', async ({ createMember, openApp }) => {
  await createReport(emma, noah, { reason: 'harassment' });
  const noahPage = await openApp(noah);
  await expect(getHeading(noahPage, 'Same Moon')).toBeVisible();
  const moderatorPage = await openApp(await createMember('robin'));

  await openSetting(moderatorPage, 'Moderator queue', `Noah, ${TEST_AGE} Harassment`);
  await getButton(moderatorPage, 'Ban').click();
  await answerDialog(moderatorPage, 'Ban');

  await expect(noahPage.getByText(/Harassment/)).toBeVisible();
  await expect(noahPage.getByText(/support@/)).toBeVisible();
  await expect(noahPage.getByRole('tab', { name: 'Profile' })).toBeHidden();
});

test('a warning appears at once and stays until acknowledged', async ({
  createMember,
  openApp,
}) => {
  await createReport(emma, noah, { reason: 'harassment' });
  const page = await openApp(noah);
  await openTab(page, 'profile');

  await decideReport(await createMember('robin'), noah, { action: 'warn' });

  await expect(page.getByRole('alertdialog')).toContainText('Reason: Harassment');
  await page.reload();
  await answerDialog(page, 'I understand');
  await expect.poll(async () => (await noah.callApi('GET /me')).notices).toEqual([]);
});
