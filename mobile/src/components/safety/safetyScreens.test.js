import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { fakeServer } from '../../../testing/fakeServer';
import { answerDialog, pressButton, pressControl } from '../../../testing/interactions';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import BlockedMembersScreen from './BlockedMembersScreen';
import EndedMatchesScreen from './EndedMatchesScreen';
import SafetyTipsScreen from './SafetyTipsScreen';

test('Unblock removes the member from the blocked list', async () => {
  const blockedMembers = [{ userId: 'user-yuki', name: 'Yuki', createdAt: '2026-01-01T12:00:00Z' }];
  fakeServer.respond('GET /blocks', () => ({ items: [...blockedMembers], nextCursor: null }));
  fakeServer.respond('DELETE /blocks/user-yuki', () => blockedMembers.pop());
  await renderWithProviders(<BlockedMembersScreen />);

  await pressButton('Unblock');
  await answerDialog('Unblock');

  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
});

test('Retry reloads a blocked list that failed to load', async () => {
  fakeServer.refuse('GET /blocks', 500, { code: 'internal_error' });
  await renderWithProviders(<BlockedMembersScreen />);
  await screen.findByText('We couldn’t load this');
  fakeServer.respond('GET /blocks', { items: [], nextCursor: null });

  await pressButton('Retry');

  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
});

test('an ended match is reported with its chat as evidence', async () => {
  const endedMatch = {
    id: 'match-1',
    partnerId: 'user-yuki',
    createdAt: '2026-01-01T12:00:00Z',
    endedAt: '2026-01-05T12:00:00Z',
  };
  fakeServer.respond('GET /matches/ended', { items: [endedMatch], nextCursor: null });
  fakeServer.respond('POST /reports');
  await renderWithProviders(<EndedMatchesScreen />);

  await pressButton('Report');
  await pressControl('radio', 'Harassment');
  await pressButton('Send report');

  await screen.findByText('Our team will review this.');
  expect(fakeServer.getRequests('POST /reports')[0].body).toMatchObject({
    reportedId: 'user-yuki',
    context: 'chat',
  });
});

test('the safety tips link to the configured guide', async () => {
  await renderWithProviders(<SafetyTipsScreen />);

  await pressControl('link', 'Read our safety guide');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.test/safety');
});
