import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderAsync } from '@testing-library/react-native';

import createTestPush from '../../../../testing/createTestPush';
import { ServicesProvider } from '../../../context/ServicesContext';
import navigationRef from '../../../navigation/navigationRef';
import useNotificationRouting from './useNotificationRouting';

const Stack = createNativeStackNavigator();

const EmptyScreen = () => null;

const Navigator = () => {
  useNotificationRouting();
  return (
    <Stack.Navigator>
      <Stack.Screen name="Tabs" component={EmptyScreen} />
      <Stack.Screen name="Chat" component={EmptyScreen} />
    </Stack.Navigator>
  );
};

const launchApp = async (launchData) => {
  const push = createTestPush({ launchData });
  await renderAsync(
    <ServicesProvider services={{ push }}>
      <NavigationContainer ref={navigationRef}>
        <Navigator />
      </NavigationContainer>
    </ServicesProvider>,
  );
  return push;
};

test.each(['match', 'message', 'call'])(
  'a %s notification opens its chat on a cold start',
  async (kind) => {
    await launchApp({ kind, conversationId: 'match-1' });

    expect(navigationRef.getRootState().routes).toMatchObject([
      { name: 'Tabs' },
      { name: 'Chat', params: { conversationId: 'match-1' } },
    ]);
  },
);

test('a like notification returns from a chat to the Likes tab', async () => {
  const push = await launchApp({ kind: 'message', conversationId: 'match-1' });

  await act(async () => push.openNotification({ kind: 'like' }));

  expect(navigationRef.getRootState().routes).toMatchObject([
    { name: 'Tabs', params: { screen: 'Likes' } },
  ]);
});

test.each([
  [{ kind: 'message', conversationId: 'match-1' }, false],
  [{ kind: 'message', conversationId: 'match-2' }, true],
  [{ kind: 'call', conversationId: 'match-1' }, true],
  [{ kind: 'match', conversationId: 'match-2' }, false],
])('with match-1 open, presenting %j is %s', async (data, expected) => {
  const push = await launchApp({ kind: 'message', conversationId: 'match-1' });

  expect(push.receiveNotification(data)).toBe(expected);
});
