import { screen } from '@testing-library/react-native';

import { buildAccount } from '../../../../testing/factories';
import { fakeServer } from '../../../../testing/fakeServer';
import { answerDialog } from '../../../../testing/interactions';
import { renderWithProviders } from '../../../../testing/renderWithProviders';
import useAccountNotices from './useAccountNotices';

const WARNING = { id: 'notice-1', kind: 'warning', reportReason: 'harassment' };
const REMOVED_PHOTO = { id: 'notice-2', kind: 'photo_removed', rejectReason: 'not_you' };

const NoticeListener = () => useAccountNotices();

const renderNotices = (notices) =>
  renderWithProviders(<NoticeListener />, { account: buildAccount({ notices }) });

beforeEach(() => fakeServer.respond('DELETE /me/notices/notice-1'));

test('a warning names its reason', async () => {
  await renderNotices([WARNING]);

  expect(screen.getByText(/Reason: Harassment/)).toBeOnTheScreen();
});

test('a warning is acknowledged only by its button', async () => {
  await renderNotices([WARNING]);
  expect(fakeServer.getRequests('DELETE /me/notices/notice-1')).toHaveLength(0);

  await answerDialog('I understand');

  expect(fakeServer.getRequests('DELETE /me/notices/notice-1')).toHaveLength(1);
});

test('notices appear one at a time, each once', async () => {
  await renderNotices([WARNING, REMOVED_PHOTO]);

  await answerDialog('I understand');
  expect(screen.getByText(/It doesn’t seem to show you/)).toBeOnTheScreen();
  await answerDialog('I understand');

  expect(screen.queryByText('I understand')).toBeNull();
});
