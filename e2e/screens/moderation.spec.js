import { createMatch, sendMessages } from '../support/api';
import { API_URL } from '../support/environment';
import { expect, test, TEST_AGE } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import {
  answerDialog,
  clickRow,
  decideReport,
  fileReport,
  getButton,
  getHeading,
  openSetting,
} from '../support/settings';

const REPORTS_URL = `${API_URL}/moderation/reports`;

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
  await fileReport(await createMember('lena'), marco, { reason: 'fake_profile' });
  await decideReport(moderator, marco, { action: 'warn' });
  const conversationId = await createMatch(marco, zofia);
  await sendMessages(marco, conversationId, ['Puoi mandarmi 400 € con Western Union?']);
  await sendMessages(zofia, conversationId, ['Nie, przykro mi.']);
  await fileReport(zofia, marco, { context: 'chat', note: 'Poprosił o pieniądze drugiego dnia.' });

  await openSetting(page, 'Moderator queue');
  await expect(page.getByText(`Marco, ${TEST_AGE}`).last()).toBeVisible();
  await captureScreen(page, 'moderation-reports');
  await clickRow(page, `Marco, ${TEST_AGE}`);
  await expect(page.getByText('Payment details')).toBeVisible();
  await captureScreen(page, 'moderation-report');
  await page.getByRole('button', { name: /^Fake profile/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'moderation-report-history');

  await getButton(page, 'Photo 1').click();
  await captureScreen(page, 'moderation-report-photo');
  await getButton(page, 'Close').click();

  await getButton(page, 'Remove photo').click();
  await page.getByRole('radio', { name: 'Photo 2' }).click();
  await captureScreen(page, 'moderation-remove-photo');
  await getButton(page, 'Close').click();

  await getButton(page, 'Ban').click();
  await captureScreen(page, 'moderation-ban-dialog');
  await decideReport(await createMember('robin'), marco, { action: 'suspend' });
  await answerDialog(page, 'Ban');
  await expect(page.getByText('Decision: Suspend')).toBeVisible();
  await captureScreen(page, 'moderation-already-decided');

  await getButton(page, 'Back').click();
  await openQueue('Suspensions');
  await expect(getButton(page, 'Lift suspension').first()).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen(page, 'moderation-suspensions');
});

test('seeded photos and verifications', async () => {
  await openSetting(page, 'Moderator queue');
  await openQueue('Verifications');
  await expect(getHeading(page, 'Selfie').first()).toBeVisible();
  await captureScreen(page, 'moderation-verifications');

  await openQueue('Photos');
  await expect(getButton(page, 'Approve').first()).toBeVisible();
  await captureScreen(page, 'moderation-photos');
  await getButton(page, 'Reject').first().click();
  await expect(getButton(page, 'No visible face')).toBeVisible();
  await captureScreen(page, 'moderation-photos-reject');
});

test('loading, error and empty queue', async () => {
  const heldRoute = new Promise((resolve) => page.route(REPORTS_URL, resolve, { times: 1 }));
  await openSetting(page, 'Moderator queue');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'moderation-loading');

  await (await heldRoute).fulfill({ status: 500, json: { code: 'internal_error' } });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'moderation-error');

  await page.route(REPORTS_URL, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await getButton(page, 'Retry').click();
  await expect(getHeading(page, 'All clear')).toBeVisible();
  await captureScreen(page, 'moderation-empty');
});
