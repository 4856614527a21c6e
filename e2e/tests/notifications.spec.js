import { createMatch, proposeCall, sendMessages, setCallState } from '../support/api';
import { setAppFake, setLaunchNotification } from '../support/deviceStorage';
import { expect, test } from '../support/fixtures';
import { submitMessage } from '../support/input';
import { getMessageList } from '../support/locators';
import { openChat, openTab } from '../support/navigation';

const MINUTE_MS = 60 * 1000;

let noah;
let emma;
let conversationId;
let page;

test.beforeEach(async ({ createMember, openApp }) => {
  noah = await createMember('noah');
  emma = await createMember('emma');
  conversationId = await createMatch(noah, emma);
  page = await openApp(noah);
  await openTab(page, 'matches');
});

test('a message notification opens its chat on a cold start', async () => {
  await sendMessages(emma, conversationId, ['Are you up?']);
  await setLaunchNotification(page, { kind: 'message', conversationId });

  await page.reload();

  await expect(getMessageList(page).getByText('Are you up?')).toBeVisible();
});

test('chat works when the notification permission is denied', async () => {
  await setAppFake(page, 'push', 'denied');
  await page.reload();

  await openChat(page, 'Emma');
  await submitMessage(page, 'Still here');

  await expect(getMessageList(page).getByText(/^Sent/)).toBeVisible();
});

test('a call reminder follows the other member’s answers', async () => {
  const logLines = [];
  page.on('console', (message) => logLines.push(message.text()));
  const call = await proposeCall(noah, conversationId);
  const reminderTime = new Date(call.startsAt - 15 * MINUTE_MS).toISOString();

  await setCallState(emma, call, 'accepted');
  await expect.poll(() => logLines.join()).toContain(`scheduled ${call.id} for ${reminderTime}`);

  await setCallState(emma, call, 'cancelled');
  await expect.poll(() => logLines.join()).toContain(`cancelled ${call.id}`);
});
