import { createMatch, createReport, decideReport } from '../support/api';
import { getAppText } from '../support/appText';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { answerDialog, clickRow, openChat, openSetting, openTab } from '../support/navigation';
import { holdRequests } from '../support/network';
import { captureScreen, captureState } from '../support/screenshots';

let noah;
let emma;

test.beforeEach(async ({ createMember }) => {
  noah = await createMember('noah', { photoCount: 2 });
  emma = await createMember('emma');
});

test('empty lists and safety tips', async ({ openApp }) => {
  const page = await openApp(noah);
  await openSetting(page, 'Blocked people');
  await captureState(page, 'safety-blocked-empty', 'You haven’t blocked anyone');
  await getButton(page, 'Back').click();

  await openSetting(page, 'Account and privacy', 'Recently ended matches');
  await captureState(page, 'safety-ended-empty', 'No recently ended matches');

  await getButton(page, 'Safety tips').click();
  await captureState(page, 'safety-tips', 'Never send money');
});

test('list loading and error', async ({ openApp }) => {
  const page = await openApp(noah);
  const failRequests = await holdRequests(page, '/blocks*');
  await openSetting(page, 'Blocked people');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'safety-blocked-loading');
  failRequests();
  await captureState(page, 'safety-blocked-error', 'Retry');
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
  await getButton(page, 'Unblock').last().click();
  await captureState(page, 'safety-unblock-dialog', 'You may see each other again');
  await answerDialog(page, 'Cancel');
  await getButton(page, 'Back').click();

  await openSetting(page, 'Account and privacy', 'Recently ended matches');
  await expect(getButton(page, 'Report')).toBeVisible();
  await captureScreen(page, 'safety-ended');

  await clickRow(page, 'Report');
  await getButton(page, 'Send report').click();
  await captureState(page, 'safety-report-invalid', 'Choose a reason.');
  await page.getByRole('radio', { name: 'Scam' }).click();
  await page.getByRole('textbox').fill('Asked for money on the second day.');
  await captureScreen(page, 'safety-report');
  await getButton(page, 'Send report').click();
  await captureState(page, 'safety-report-sent', 'Our team will review this.');
  await decideReport(await createMember('robin'), emma, { action: 'dismiss' });
});

test('notices and banners', async ({ createMember, openApp }) => {
  const moderator = await createMember('robin');
  await createMatch(noah, emma);
  const { photos } = await noah.callApi('GET /me');
  const page = await openApp(noah);
  await openTab(page, 'profile');
  const applyDecision = async (reason, decision) => {
    await createReport(await createMember('maya'), noah, { reason });
    await decideReport(moderator, noah, decision);
  };

  await applyDecision('harassment', { action: 'warn' });
  await captureState(page, 'safety-warning', 'A warning from our team');
  await answerDialog(page, 'I understand');

  await applyDecision('inappropriate_photo', { action: 'remove_photo', photoId: photos[1].id });
  await captureState(page, 'safety-photo-removed', 'We removed one of your photos');
  await answerDialog(page, 'I understand');
  await expect(getButton(page, 'Add photos')).toBeVisible();
  await captureScreen(page, 'safety-photos-needed');

  await applyDecision('scam', { action: 'suspend' });
  await expect(getButton(page, 'Contact support')).toBeVisible();
  await captureScreen(page, 'safety-suspended');
  await openTab(page, 'matches');
  await getButton(page, 'Emma').click();
  await captureState(page, 'safety-suspended-chat', getAppText('errors.account_suspended'));
});
