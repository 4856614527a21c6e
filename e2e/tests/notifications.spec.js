import { createMatch, sendMessages } from '../support/api';
import { getMessageList, openChat, openMatches, typeAndSend } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { setAppFake } from '../support/settings';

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
  await openMatches(page);
});

test('a message notification opens its chat on a cold start', async () => {
  await sendMessages(emma, conversationId, ['Are you up?']);
  await page.evaluate(
    (data) => localStorage.setItem('sameMoon.launchNotification', JSON.stringify(data)),
    { kind: 'message', conversationId },
  );

  await page.reload();

  await expect(getMessageList(page).getByText('Are you up?')).toBeVisible();
});

test('chat works when the notification permission is denied', async () => {
  await setAppFake(page, 'push', 'denied');
  await page.reload();

  await openChat(page, 'Emma');
  await typeAndSend(page, 'Still here');

  await expect(getMessageList(page).getByText(/^Sent/)).toBeVisible();
});

test('a call reminder follows the other member’s answers', async () => {
  const logLines = [];
  page.on('console', (message) => logLines.push(message.text()));
  const startsAt = new Date((Math.floor(Date.now() / MINUTE_MS) + 600) * MINUTE_MS);
  const reminderTime = new Date(startsAt - 15 * MINUTE_MS).toISOString();
  const { callProposalId } = await noah.callApi(`POST /conversations/${conversationId}/calls`, {
    startsAt,
  });

  await emma.callApi(`PATCH /calls/${callProposalId}`, { state: 'accepted' });
  await expect
    .poll(() => logLines.join())
    .toContain(`scheduled ${callProposalId} for ${reminderTime}`);

  await emma.callApi(`PATCH /calls/${callProposalId}`, { state: 'cancelled' });
  await expect.poll(() => logLines.join()).toContain(`cancelled ${callProposalId}`);
});
