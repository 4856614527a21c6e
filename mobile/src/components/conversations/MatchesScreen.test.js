import { fireEvent, screen } from '@testing-library/react-native';

import {
  ACCOUNT_ID,
  buildCall,
  buildMatch,
  buildMatchesPage,
  buildMessage,
} from '../../../testing/chatFactories';
import { advanceTime } from '../../../testing/device';
import { buildPublicProfile } from '../../../testing/factories';
import { fakeServer } from '../../../testing/fakeServer';
import { emitAndWait, pressAndWait } from '../../../testing/fakeTimerActions';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import MatchesScreen from './MatchesScreen';

const buildConversation = (name, messageOverrides) =>
  buildMatch({
    id: `match-${name}`,
    profile: buildPublicProfile({ name }),
    lastMessage: buildMessage({ conversationId: `match-${name}`, ...messageOverrides }),
  });

const serveMatches = (matches, overrides) =>
  fakeServer.respond('GET /matches', buildMatchesPage(matches, overrides));

const renderMatches = async () => {
  const view = await renderWithProviders(<MatchesScreen />, { routeNames: ['Chat', 'Feed'] });
  await advanceTime();
  return view;
};

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T01:10:30Z') }));

test('a row shows the translated last message, the unread count and the local time', async () => {
  serveMatches([{ ...buildConversation('Yuki'), unreadCount: 2 }]);

  await renderMatches();

  expect(screen.getByRole('button', { name: /Yuki/ })).toHaveTextContent(/10:10.*Translation 1/);
  expect(screen.getByLabelText('Unread: 2')).toBeOnTheScreen();
});

test('an own last message is shown as it was written', async () => {
  serveMatches([buildConversation('Yuki', { senderId: ACCOUNT_ID })]);

  await renderMatches();

  expect(screen.getByText('You: Original 1')).toBeOnTheScreen();
});

test('a new match appears live', async () => {
  serveMatches([]);
  await renderMatches();

  await emitAndWait('match:new', buildMatch());

  expect(screen.getByRole('button', { name: 'Yuki' })).toBeOnTheScreen();
});

test('a press on a new match opens its chat', async () => {
  serveMatches([buildMatch({ id: 'match-new' })]);
  const { getCurrentRoute } = await renderMatches();

  await pressAndWait('Yuki');

  expect(getCurrentRoute()).toMatchObject({
    name: 'Chat',
    params: { conversationId: 'match-new' },
  });
});

test('a new message moves its conversation to the top', async () => {
  serveMatches([
    buildConversation('Yuki', { createdAt: '2027-01-07T12:00:00Z' }),
    buildConversation('Hana', { createdAt: '2027-01-06T12:00:00Z' }),
  ]);
  await renderMatches();

  await emitAndWait('message:new', buildMessage({ conversationId: 'match-Hana', sequence: 2 }));

  expect(screen.getAllByRole('button')[0]).toHaveTextContent(/^Hana.*Translation 2/);
});

test('an accepted call appears on its row', async () => {
  const match = buildConversation('Yuki');
  const { conversationId } = match;
  serveMatches([match]);
  await renderMatches();
  const callProposal = buildCall({
    conversationId,
    state: 'accepted',
    startsAt: '2027-01-09T11:00:00Z',
  });
  serveMatches([match], { upcomingCalls: [callProposal] });

  await emitAndWait(
    'message:new',
    buildMessage({ conversationId, sequence: 2, kind: 'call_accepted', callProposal }),
  );

  expect(screen.getByText(/^Call · Tomorrow, 12:00/)).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  serveMatches([buildConversation('Yuki')], { nextCursor: 'page-2' });
  await renderMatches();
  serveMatches([buildConversation('Hana')]);

  fireEvent(screen.getByText('Yuki'), 'endReached');

  expect(await screen.findByText('Hana')).toBeOnTheScreen();
  expect(fakeServer.getRequests('GET /matches')[1].params).toEqual({ cursor: 'page-2' });
});

test('a list of 500 matches mounts only the first rows', async () => {
  serveMatches(Array.from({ length: 500 }, (_, index) => buildConversation(`Member ${index}`)));

  await renderMatches();

  expect(screen.getAllByText(/^Member /).length).toBeLessThan(30);
});

test('the empty state leads to the feed', async () => {
  serveMatches([]);
  const { getCurrentRoute } = await renderMatches();

  await pressAndWait('Start browsing');

  expect(getCurrentRoute().name).toBe('Feed');
});

test('Retry reloads the list after an error', async () => {
  await renderMatches();
  serveMatches([buildConversation('Yuki')]);

  await pressAndWait('Retry');

  expect(screen.getByText('Yuki')).toBeOnTheScreen();
});
