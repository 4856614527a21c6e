import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';

import { buildPublicProfile } from '../../../testing/factories';
import { fakeSocket } from '../../../testing/fakeSocket';
import { pressButton } from '../../../testing/interactions';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import useMatchListener from './hooks/useMatchListener';
import MatchScreen from './MatchScreen';

const Stack = createNativeStackNavigator();

const EmptyScreen = () => null;

const MatchNavigator = () => {
  useMatchListener();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Feed" component={EmptyScreen} />
      <Stack.Screen name="Chat" component={EmptyScreen} />
      <Stack.Screen name="Match" component={MatchScreen} />
    </Stack.Navigator>
  );
};

const receiveMatch = (id, profileOverrides) =>
  act(async () =>
    fakeSocket.emit('match:new', {
      id,
      conversationId: id,
      profile: buildPublicProfile(profileOverrides),
      lastMessage: null,
      unreadCount: 0,
      createdAt: new Date().toISOString(),
    }),
  );

test('a new match names the language that each member uses', async () => {
  await renderWithProviders(<MatchNavigator />);

  await receiveMatch('match-1');

  expect(screen.getByText('Write in English. Yuki reads it in Japanese.')).toBeOnTheScreen();
});

test('Say hello opens the chat', async () => {
  const { getCurrentRoute } = await renderWithProviders(<MatchNavigator />);
  await receiveMatch('match-1');

  await pressButton('Say hello');

  expect(getCurrentRoute()).toMatchObject({ name: 'Chat', params: { conversationId: 'match-1' } });
});

test('two matches are shown one after the other', async () => {
  await renderWithProviders(<MatchNavigator />);
  await receiveMatch('match-1');
  await receiveMatch('match-2', { name: 'Emma', language: 'en' });

  await pressButton('Keep browsing');

  expect(screen.getByText('You and Emma like each other.')).toBeOnTheScreen();
});

test('a second match does not interrupt the chat of the first', async () => {
  const { getCurrentRoute } = await renderWithProviders(<MatchNavigator />);
  await receiveMatch('match-1');
  await receiveMatch('match-2');

  await pressButton('Say hello');

  expect(getCurrentRoute().name).toBe('Chat');
});

test('the screen closes when the match ends', async () => {
  const { getCurrentRoute } = await renderWithProviders(<MatchNavigator />);
  await receiveMatch('match-1');

  await act(async () => fakeSocket.emit('match:ended', { id: 'match-1' }));

  expect(getCurrentRoute().name).toBe('Feed');
});
