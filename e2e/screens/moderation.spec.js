import { createMatch, createReport, decideReport, sendMessages } from '../support/api';
import { expect, test, TEST_AGE } from '../support/fixtures';
import { scrollToElement } from '../support/input';
import { getButton, getHeading } from '../support/locators';
import { answerDialog, clickRow, openSetting } from '../support/navigation';
import { holdRequests, stubResponse } from '../support/network';
import { captureScreen, captureState } from '../support/screenshots';

let moderator;
let page;

const openQueue = (name) => page.getByRole('tab', { name }).click();

test.beforeEach(async ({ createMember, openApp }) => {
  moderator = await createMember('robin');
  page = await openApp(moderator);
});

test('a report and its decision', async ({ createMember }) => {
  const marco = await createMember('marco');
  const zofia = await createMember('zofia');
  await createReport(await createMember('lena'), marco, { reason: 'fake_profile' });
  await decideReport(moderator, marco, { action: 'warn' });
  const conversationId = await createMatch(marco, zofia);
  await sendMessages(marco, conversationId, ['Puoi mandarmi 400 € con Western Union?']);
  await sendMessages(zofia, conversationId, ['Nie, przykro mi.']);
  await createReport(zofia, marco, {
    context: 'chat',
    note: 'Poprosił o pieniądze drugiego dnia.',
  });

  await openSetting(page, 'Moderator queue');
  await expect(page.getByText(`Marco, ${TEST_AGE}`).last()).toBeVisible();
  await captureScreen(page, 'moderation-reports');
  await clickRow(page, `Marco, ${TEST_AGE}`);
  await captureState(page, 'moderation-report', 'Payment details');
  await captureScreen(page, 'moderation-report-history', () =>
    scrollToElement(getHeading(page, 'Other reports')),
  );

  await getButton(page, 'Photo 1').click();
  await captureScreen(page, 'moderation-report-photo');
  await getButton(page, 'Close').click();

  await getButton(page, 'Remove photo').click();
  await page.getByRole('radio', { name: 'Photo 2' }).click();
  await captureScreen(page, 'moderation-remove-photo');
  await getButton(page, 'Close').click();

  for (const action of ['Dismiss', 'Warn', 'Suspend']) {
    await getButton(page, action).click();
    await captureScreen(page, `moderation-${action.toLowerCase()}-dialog`);
    await answerDialog(page, 'Cancel');
  }

  await getButton(page, 'Ban').click();
  await captureScreen(page, 'moderation-ban-dialog');
  await decideReport(await createMember('robin'), marco, { action: 'suspend' });
  await answerDialog(page, 'Ban');
  await captureState(page, 'moderation-already-decided', 'Decision: Suspend');

  await getButton(page, 'Back').click();
  await openQueue('Suspensions');
  await expect(getButton(page, 'Lift suspension').first()).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen(page, 'moderation-suspensions');
  await getButton(page, 'Lift suspension').first().click();
  await captureState(page, 'moderation-lift-dialog', 'Lift this suspension?');
});

test('seeded photos and verifications', async () => {
  await openSetting(page, 'Moderator queue');
  await openQueue('Verifications');
  await expect(getHeading(page, 'Selfie').first()).toBeVisible();
  await captureScreen(page, 'moderation-verifications');
  await getButton(page, 'Reject').first().click();
  await captureState(page, 'moderation-verifications-reject', 'Reject this selfie?');
  await answerDialog(page, 'Cancel');

  await openQueue('Photos');
  await expect(getButton(page, 'Approve').first()).toBeVisible();
  await captureScreen(page, 'moderation-photos');
  await getButton(page, 'Reject').first().click();
  await expect(getButton(page, 'No visible face')).toBeVisible();
  await captureScreen(page, 'moderation-photos-reject');
});

test('report loading and error', async () => {
  const failRequests = await holdRequests(page, '/moderation/reports/*');
  await openSetting(page, 'Moderator queue', 'Pablo');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'moderation-report-loading');
  failRequests();
  await captureState(page, 'moderation-report-error', 'Retry');
});

test('loading, error and empty queue', async () => {
  const failRequests = await holdRequests(page, '/moderation/reports');
  await openSetting(page, 'Moderator queue');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'moderation-loading');

  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'moderation-error');

  await stubResponse(page, '/moderation/reports', { json: { items: [], nextCursor: null } });
  await getButton(page, 'Retry').click();
  await captureState(page, 'moderation-empty', 'All clear');
});
