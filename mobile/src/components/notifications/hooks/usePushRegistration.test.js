import { act } from '@testing-library/react-native';

import createTestPush from '../../../../testing/createTestPush';
import { advanceTime, setAppState } from '../../../../testing/device';
import { buildAccount, buildPublicProfile } from '../../../../testing/factories';
import { fakeServer } from '../../../../testing/fakeServer';
import { renderWithProviders } from '../../../../testing/renderWithProviders';
import { queueLike } from '../../../state/outbox';
import usePushRegistration from './usePushRegistration';

const RegistrationListener = () => usePushRegistration();

const renderListener = (push) =>
  renderWithProviders(<RegistrationListener />, { services: { push } });

beforeEach(() => jest.useFakeTimers());

test('does not ask for permission at launch', async () => {
  const push = createTestPush({ permission: 'undetermined' });

  await renderListener(push);
  await advanceTime();

  expect(push.promptCount).toBe(0);
});

test('asks at the first like only, even when the system could ask again', async () => {
  fakeServer.respond('POST /likes', { match: null });
  const push = createTestPush({ permission: 'undetermined', promptAnswer: 'undetermined' });
  const { store } = await renderListener(push);

  for (const userId of ['user-1', 'user-2']) {
    await act(async () => store.dispatch(queueLike({ profile: buildPublicProfile({ userId }) })));
    await advanceTime();
  }

  expect(push.promptCount).toBe(1);
});

test('sends an unchanged push token once', async () => {
  fakeServer.respond('PATCH /me', buildAccount());
  await renderListener({ ...createTestPush(), register: async () => 'push-token' });
  await advanceTime();

  await setAppState('background');
  await setAppState('active');
  await advanceTime();

  expect(fakeServer.getRequestBodies('PATCH /me')).toEqual([{ pushToken: 'push-token' }]);
});
