import { createMatch } from '../support/api';
import { openChat } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import {
  answerDialog,
  clickRow,
  decideReport,
  fileReport,
  getButton,
  getHeading,
  openProfileTab,
  openSetting,
} from '../support/settings';

let noah;
let emma;

test.beforeEach(async ({ createMember }) => {
  noah = await createMember('noah', { photoCount: 2 });
  emma = await createMember('emma');
});

test('empty lists and safety tips', async ({ openApp }) => {
  const page = await openApp(noah);
  await openSetting(page, 'Blocked people');
  await expect(getHeading(page, 'You haven’t blocked anyone')).toBeVisible();
  await captureScreen(page, 'safety-blocked-empty');
  await getButton(page, 'Back').click();

  await openSetting(page, 'Account and privacy', 'Recently ended matches');
  await expect(getHeading(page, 'No recently ended matches')).toBeVisible();
  await captureScreen(page, 'safety-ended-empty');

  await getButton(page, 'Safety tips').click();
  await expect(page.getByText('Never send money')).toBeVisible();
  await captureScreen(page, 'safety-tips');
});

test('block and report', async ({ createMember, openApp }) => {
  await createMatch(noah, emma);
  const ananya = await createMember('ananya', { name: 'Ananya Lakshmi Venkataraghavan Subramani' });
  await noah.callApi('POST /blocks', { blockedId: ananya.id });
  const page = await openApp(noah);
  await openChat(page, 'Emma');
  await getButton(page, 'More options').click();
  await getButton(page, 'Block').click();
  await captureScreen(page, 'safety-block-dialog');
  await answerDialog(page, 'Block');

  await openSetting(page, 'Blocked people');
  await expect(getButton(page, 'Unblock')).toHaveCount(2);
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen(page, 'safety-blocked');
  await getButton(page, 'Back').click();

  await openSetting(page, 'Account and privacy', 'Recently ended matches');
  await expect(getButton(page, 'Report')).toBeVisible();
  await captureScreen(page, 'safety-ended');

  await clickRow(page, 'Report');
  await getButton(page, 'Send report').click();
  await expect(page.getByText('Choose a reason.')).toBeVisible();
  await captureScreen(page, 'safety-report-invalid');
  await page.getByRole('radio', { name: 'Scam' }).click();
  await page.getByRole('textbox').fill('Asked for money on the second day.');
  await captureScreen(page, 'safety-report');
  await getButton(page, 'Send report').click();
  await expect(page.getByText('Our team will review this.')).toBeVisible();
  await captureScreen(page, 'safety-report-sent');
  await decideReport(await createMember('robin'), emma, { action: 'dismiss' });
});

test('notices and banners', async ({ createMember, openApp }) => {
  const moderator = await createMember('robin');
  const { photos } = await noah.callApi('GET /me');
  const page = await openApp(noah);
  await openProfileTab(page);
  const applyDecision = async (reason, decision) => {
    await fileReport(await createMember('maya'), noah, { reason });
    await decideReport(moderator, noah, decision);
  };

  await applyDecision('harassment', { action: 'warn' });
  await expect(getHeading(page, 'A warning from our team')).toBeVisible();
  await captureScreen(page, 'safety-warning');
  await answerDialog(page, 'I understand');

  await applyDecision('inappropriate_photo', { action: 'remove_photo', photoId: photos[1].id });
  await expect(getHeading(page, 'We removed one of your photos')).toBeVisible();
  await captureScreen(page, 'safety-photo-removed');
  await answerDialog(page, 'I understand');
  await expect(getButton(page, 'Add photos')).toBeVisible();
  await captureScreen(page, 'safety-photos-needed');

  await applyDecision('scam', { action: 'suspend' });
  await expect(getButton(page, 'Contact support')).toBeVisible();
  await captureScreen(page, 'safety-suspended');
});
