import { act, waitFor } from '@testing-library/react-native';

import {
  buildCall,
  buildMatch,
  buildMatchesPage,
  buildMessage,
  CONVERSATION_ID,
  PARTNER_ID,
} from '../../../../testing/chatFactories';
import createTestPush from '../../../../testing/createTestPush';
import { advanceTime } from '../../../../testing/device';
import { fakeServer } from '../../../../testing/fakeServer';
import { fakeSocket } from '../../../../testing/fakeSocket';
import { renderWithProviders } from '../../../../testing/renderWithProviders';
import { safetyApi } from '../../../api/safetyApi';
import useMatchList from '../../../state/hooks/useMatchList';
import { clearSession } from '../../../state/sessionThunks';
import useCallReminders from './useCallReminders';
import usePushRegistration from './usePushRegistration';

const CALL = buildCall({
  state: 'accepted',
  partnerName: 'Yuki',
  startsAt: '2027-03-06T11:00:00Z',
});

const ReminderListener = () => {
  useMatchList();
  usePushRegistration();
  useCallReminders();
};

const serveUpcomingCalls = (upcomingCalls) =>
  fakeServer.respond('GET /matches', buildMatchesPage([buildMatch()], { upcomingCalls }));

const renderWithReminder = async (upcomingCalls = [CALL]) => {
  serveUpcomingCalls(upcomingCalls);
  const view = await renderWithProviders(<ReminderListener />);
  const { scheduled } = view.services.push;
  await waitFor(() => expect(scheduled.has(CALL.id)).toBe(true));
  return { ...view, scheduled };
};

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-03-05T09:00:00Z') }));

test('schedules a reminder 15 minutes before an accepted call', async () => {
  const { scheduled } = await renderWithReminder();

  expect(scheduled.get(CALL.id)).toMatchObject({
    date: new Date('2027-03-06T10:45:00Z'),
    body: 'Your call with Yuki starts soon.',
    data: { kind: 'call', conversationId: CONVERSATION_ID },
  });
});

test('skips a call that starts in under 15 minutes', async () => {
  const imminentCall = { ...CALL, id: 'call-2', startsAt: '2027-03-05T09:10:00Z' };

  const { scheduled } = await renderWithReminder([imminentCall, CALL]);

  expect([...scheduled.keys()]).toEqual([CALL.id]);
});

test('removes the reminder of a cancelled call', async () => {
  const { scheduled } = await renderWithReminder();
  serveUpcomingCalls([]);
  const callProposal = { ...CALL, state: 'cancelled' };

  await act(async () =>
    fakeSocket.emit('message:new', buildMessage({ kind: 'call_cancelled', callProposal })),
  );

  await waitFor(() => expect(scheduled.size).toBe(0));
});

test('removes the reminder when the other member is blocked', async () => {
  fakeServer.respond('POST /blocks');
  const { scheduled, store } = await renderWithReminder();

  await act(() =>
    store.dispatch(safetyApi.endpoints.createBlock.initiate({ blockedId: PARTNER_ID })),
  );

  await waitFor(() => expect(scheduled.size).toBe(0));
});

test('removes the reminder on sign-out', async () => {
  const { scheduled, store } = await renderWithReminder();

  await act(() => store.dispatch(clearSession()));

  await waitFor(() => expect(scheduled.size).toBe(0));
});

test('keeps the reminder when the app is closed', async () => {
  const { scheduled, unmountAsync } = await renderWithReminder();

  await unmountAsync();
  await advanceTime();

  expect(scheduled.size).toBe(1);
});

test('keeps the reminder when the matches cannot be loaded', async () => {
  const push = createTestPush();
  await push.scheduleNotification({ id: CALL.id });

  await renderWithProviders(<ReminderListener />, { services: { push } });
  await advanceTime();

  expect(push.scheduled.size).toBe(1);
});
