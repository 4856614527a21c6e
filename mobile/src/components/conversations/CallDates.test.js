import { fireEvent, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';

import { ACCOUNT_ID, buildCall, CONVERSATION_ID } from '../../../testing/chatFactories';
import { advanceTime } from '../../../testing/device';
import { buildAccount } from '../../../testing/factories';
import { fakeServer } from '../../../testing/fakeServer';
import { pressAndWait } from '../../../testing/fakeTimerActions';
import { renderChat } from '../../../testing/renderChat';
import { serveConversation } from '../../../testing/serveConversation';

const PROPOSAL_ROUTE = `POST /conversations/${CONVERSATION_ID}/calls`;

const DateTimeField = ({ label, onChange }) => <View aria-label={label} onChange={onChange} />;

let server;

const storeCallMessage = (overrides) => {
  const callProposal = buildCall(overrides);
  return server.storeMessage({ kind: `call_${callProposal.state}`, callProposal });
};

const chooseCustomTime = async (pickerDate) => {
  await renderChat({ services: { DateTimeField } });
  await pressAndWait('Plan a call date');
  fireEvent.press(screen.getByText('Another time'));
  fireEvent(screen.getByLabelText('Date'), 'change', pickerDate);
};

const getProposedStart = () => fakeServer.getRequests(PROPOSAL_ROUTE)[0].body.startsAt;

beforeEach(() => {
  // Madrid moves from UTC+1 to UTC+2 on 2027-03-28; Tokyo stays at UTC+9.
  jest.useFakeTimers({ now: new Date('2027-03-26T10:00:00Z') });
  server = serveConversation();
  fakeServer.respond(PROPOSAL_ROUTE, ({ body }) =>
    storeCallMessage({ ...body, proposerId: ACCOUNT_ID }),
  );
  fakeServer.respond('PATCH /calls/call-1', ({ body }) => storeCallMessage(body));
});

test('a proposal past a daylight-saving change uses the offsets of its own date', async () => {
  await chooseCustomTime(new Date(2027, 2, 29, 12, 0));

  await pressAndWait('Send invitation');

  expect(getProposedStart()).toBe('2027-03-29T10:00:00.000Z');
  expect(screen.getByTestId('call-card')).toHaveTextContent(/You · Mon12:00.*Yuki · Mon(19|7):00/);
});

test('a card shows the weekday of each member across midnight', async () => {
  storeCallMessage({ startsAt: '2027-03-27T22:30:00+01:00' });

  await renderChat();

  expect(screen.getByTestId('call-card')).toHaveTextContent(/You · Sat.*Yuki · Sun/);
});

test('the selected suggestion is proposed', async () => {
  await renderChat();
  await pressAndWait('Plan a call date');

  fireEvent.press(screen.getAllByRole('radio', { name: /You · Sat/ })[0]);
  await pressAndWait('Send invitation');

  expect(getProposedStart()).toMatch(/^2027-03-27T/);
});

test('a time in the past cannot be proposed', async () => {
  await chooseCustomTime(new Date(2027, 2, 25, 12, 0));

  expect(screen.getByText(/already passed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send invitation' })).toBeDisabled();
});

test('without overlapping hours the sheet explains why it has no suggestions', async () => {
  const activeHours = { startMinute: 17 * 60, endMinute: 23 * 60 };
  await renderChat({ account: buildAccount({ activeHours }) });

  await pressAndWait('Plan a call date');

  expect(screen.getByText(/don’t overlap/)).toBeOnTheScreen();
});

test('accepting an invitation leaves one card in its new state', async () => {
  storeCallMessage();
  await renderChat();

  await pressAndWait('Accept');

  expect(screen.getByTestId('call-card')).toHaveTextContent(/Accepted/);
});

test('Decline declines an invitation', async () => {
  storeCallMessage();
  await renderChat();

  await pressAndWait('Decline');

  expect(fakeServer.getRequestBodies('PATCH /calls/call-1')).toEqual([{ state: 'declined' }]);
});

test('the invited member can cancel an accepted call', async () => {
  storeCallMessage({ state: 'accepted' });
  await renderChat();
  await pressAndWait('Cancel call');

  fireEvent.press(screen.getAllByRole('button', { name: 'Cancel call' }).at(-1));
  await advanceTime();

  expect(fakeServer.getRequestBodies('PATCH /calls/call-1')).toEqual([{ state: 'cancelled' }]);
});

test('the proposer can only cancel', async () => {
  storeCallMessage({ proposerId: ACCOUNT_ID });

  await renderChat();

  expect(within(screen.getByTestId('call-card')).getByRole('button')).toHaveAccessibleName(
    'Cancel call',
  );
});

test('an invitation whose time has passed cannot be answered', async () => {
  storeCallMessage({ startsAt: '2027-03-26T09:00:00Z' });

  await renderChat();

  expect(screen.getByText('Expired')).toBeOnTheScreen();
  expect(screen.queryByText('Accept')).not.toBeOnTheScreen();
});
