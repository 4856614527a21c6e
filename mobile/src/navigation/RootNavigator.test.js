import { act, renderAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, setNetworkConnected } from '../../testing/device';
import { buildAccount } from '../../testing/factories';
import { buildToken, fakeServer } from '../../testing/fakeServer';
import { emitAndWait } from '../../testing/fakeTimerActions';
import { pressButton } from '../../testing/interactions';
import { createTestStore } from '../../testing/testStore';
import AppProviders from '../context/AppProviders';
import { startSession } from '../state/sessionThunks';
import RootNavigator from './RootNavigator';

const BAN_ERROR = { code: 'account_banned', banReason: 'scam', supportEmail: 'help@example.test' };

const renderApp = async (account) => {
  const { store, services } = await createTestStore({ account });
  await renderAsync(
    <AppProviders store={store} services={services}>
      <RootNavigator onReady={jest.fn()} />
    </AppProviders>,
  );
  return store;
};

const signIn = async () => {
  const store = await renderApp(null);
  await act(() => store.dispatch(startSession(buildToken('account-1'))));
};

// With real timers, the end of a tab transition updates state outside `act`.
beforeEach(() => jest.useFakeTimers());

test('a signed-out visitor sees Welcome', async () => {
  await renderApp(null);

  expect(screen.getByRole('button', { name: 'Continue with phone' })).toBeOnTheScreen();
});

test('a member without a profile sees onboarding', async () => {
  await renderApp(buildAccount({ profile: null }));

  expect(screen.getByText('Choose your language')).toBeOnTheScreen();
});

test('a member with a profile starts on the Feed tab', async () => {
  await renderApp(buildAccount());

  expect(screen.getByRole('tab', { name: 'Feed' })).toBeSelected();
});

test('a new like raises the badge of the Likes tab', async () => {
  fakeServer.respond('GET /likes', { items: [], nextCursor: null, totalCount: 0 });
  await renderApp(buildAccount());
  await advanceTime();
  const like = { priority: false, preview: 'data:image/png;base64,AAAA' };
  fakeServer.respond('GET /likes', { items: [like], nextCursor: null, totalCount: 1 });

  await emitAndWait('like:new', { priority: false });

  expect(screen.getByRole('tab', { name: 'Likes, new: 1' })).toBeOnTheScreen();
});

test('losing the connection is announced to screen readers', async () => {
  await renderApp(buildAccount());

  await setNetworkConnected(false);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'You’re offline. Likes and messages will send later.',
  );
});

test('a refused token returns to Welcome', async () => {
  fakeServer.refuse('GET /me', 401, { code: 'unauthorized' });

  await signIn();

  expect(await screen.findByRole('button', { name: 'Continue with phone' })).toBeOnTheScreen();
});

test('an account that failed to load can be retried', async () => {
  await signIn();
  await screen.findByText('We couldn’t load this');
  fakeServer.respond('GET /me', buildAccount({ profile: null }));

  await pressButton('Retry');

  expect(await screen.findByText('Choose your language')).toBeOnTheScreen();
});

test('a banned member sees the reason and the support address', async () => {
  fakeServer.refuse('GET /me', 401, BAN_ERROR);

  await signIn();

  expect(await screen.findByText(/Reason: Scam\..*help@example\.test/)).toBeOnTheScreen();
});

test('closing the ban notice returns to Welcome', async () => {
  fakeServer.refuse('GET /me', 401, BAN_ERROR);
  await signIn();

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Continue with phone' })).toBeOnTheScreen();
});
