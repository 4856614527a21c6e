import { screen, waitFor } from '@testing-library/react-native';

import { buildPhoto, buildTranslatedText } from '../../../testing/factories';
import { fakeServer } from '../../../testing/fakeServer';
import { answerDialog, pressButton, pressControl } from '../../../testing/interactions';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { MINUTE_MS } from '../../utils/timeZones';
import ModerationScreen from './ModerationScreen';
import ReportDetailScreen from './ReportDetailScreen';

const createdAt = new Date(Date.now() - 130 * MINUTE_MS).toISOString();
const member = {
  userId: 'user-marco',
  name: 'Marco',
  age: 34,
  homeCountry: 'IT',
  status: 'active',
  joinedAt: createdAt,
};
const photos = [buildPhoto({ id: 'photo-1' }), buildPhoto({ id: 'photo-2' })];

const buildReport = (overrides) => ({
  id: 'report-1',
  member,
  thumbnailUrl: null,
  context: 'chat',
  reason: 'scam',
  state: 'open',
  action: null,
  createdAt,
  note: null,
  distanceText: null,
  photos,
  messages: [],
  otherReports: [],
  ...overrides,
});

describe('queues', () => {
  const renderQueue = async (tabName, items) => {
    fakeServer.respond('GET /moderation/reports', { items: [], nextCursor: null });
    fakeServer.respond(`GET /moderation/${tabName.toLowerCase()}`, { items, nextCursor: null });
    await renderWithProviders(<ModerationScreen />);
    await pressControl('tab', tabName);
  };

  test('a report shows its waiting time', async () => {
    await renderQueue('Reports', [buildReport()]);

    expect(await screen.findByText(/Waiting 2 h$/)).toBeOnTheScreen();
  });

  test('a photo is rejected with a reason', async () => {
    const route = 'POST /moderation/photos/photo-1/decision';
    fakeServer.respond(route);
    await renderQueue('Photos', [{ ...photos[0], member, createdAt }]);

    await pressButton('Reject');
    await pressButton('No visible face');

    expect(fakeServer.getRequestBodies(route)).toEqual([
      { approved: false, rejectReason: 'no_face' },
    ]);
  });

  test('a photo that another moderator decided first leaves the list', async () => {
    fakeServer.refuse('POST /moderation/photos/photo-1/decision', 409, { code: 'already_decided' });
    await renderQueue('Photos', [{ ...photos[0], member, createdAt }]);
    await screen.findByText('Marco, 34');
    fakeServer.respond('GET /moderation/photos', { items: [], nextCursor: null });

    await pressButton('Approve');

    expect(await screen.findByText('All clear')).toBeOnTheScreen();
    expect(screen.getByText('Another moderator has already decided this.')).toBeOnTheScreen();
  });

  test('a verification is approved', async () => {
    const route = 'POST /moderation/verifications/attempt-1/decision';
    fakeServer.respond(route);
    await renderQueue('Verifications', [
      { id: 'attempt-1', member, frameUrls: ['/frames/0', '/frames/1'], photos, createdAt },
    ]);

    await pressButton('Approve');

    expect(fakeServer.getRequestBodies(route)).toEqual([{ approved: true }]);
  });

  test('a suspension is lifted after confirmation', async () => {
    const route = 'DELETE /moderation/suspensions/user-marco';
    fakeServer.respond(route);
    await renderQueue('Suspensions', [{ member, reason: 'scam', createdAt }]);

    await pressButton('Lift suspension');
    await answerDialog('Lift suspension');

    expect(fakeServer.getRequests(route)).toHaveLength(1);
  });
});

describe('report', () => {
  const REPORT_ROUTE = 'GET /moderation/reports/report-1';
  const DECISION_ROUTE = 'POST /moderation/reports/report-1/decision';

  const renderReport = (overrides) => {
    fakeServer.respond(REPORT_ROUTE, buildReport(overrides));
    fakeServer.respond(DECISION_ROUTE);
    return renderWithProviders(<ReportDetailScreen />, { params: { reportId: 'report-1' } });
  };

  test('a message is shown translated, with its payment flag', async () => {
    const text = buildTranslatedText({ translatedText: 'Send it by Western Union' });

    await renderReport({
      messages: [{ id: 'message-1', fromReported: true, text, scamWarning: true, createdAt }],
    });

    expect(await screen.findByText('Send it by Western Union')).toBeOnTheScreen();
    expect(screen.getByText('Payment details')).toBeOnTheScreen();
  });

  test.each(['Dismiss', 'Warn', 'Suspend', 'Ban'])(
    '%s is saved after confirmation',
    async (label) => {
      const { getCurrentRoute } = await renderReport();

      await pressButton(label);
      await answerDialog(label);

      await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
      expect(fakeServer.getRequestBodies(DECISION_ROUTE)).toEqual([
        { action: label.toLowerCase() },
      ]);
    },
  );

  test('Remove photo names the chosen photo', async () => {
    await renderReport();

    await pressButton('Remove photo');
    await pressControl('radio', 'Photo 2');
    await pressButton('Remove');

    expect(fakeServer.getRequestBodies(DECISION_ROUTE)).toEqual([
      { action: 'remove_photo', photoId: 'photo-2' },
    ]);
  });

  test('the decision of a faster moderator replaces the actions', async () => {
    await renderReport();
    await pressButton('Ban');
    fakeServer.refuse(DECISION_ROUTE, 409, { code: 'already_decided' });
    fakeServer.respond(REPORT_ROUTE, buildReport({ state: 'actioned', action: 'warn' }));

    await answerDialog('Ban');

    expect(await screen.findByText('Decision: Warn')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Ban' })).toBeNull();
  });
});
