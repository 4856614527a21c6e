import { screen } from '@testing-library/react-native';

import { buildAccount, buildOwnProfile } from '../../../testing/factories';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import ProfileTabScreen from './ProfileTabScreen';

const renderTab = (overrides) =>
  renderWithProviders(<ProfileTabScreen />, { account: buildAccount(overrides) });

test('shows the balances', async () => {
  await renderTab({
    allowance: {
      ...buildAccount().allowance,
      likesRemaining: null,
      boostBalance: 4,
      priorityLikeBalance: 5,
    },
  });

  for (const name of ['Likes left, Unlimited', 'Boosts, 4', 'Priority Likes, 5']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

test('a verified member has the badge instead of the verification prompt', async () => {
  await renderTab({ profile: buildOwnProfile({ verified: true, verificationStatus: 'verified' }) });

  expect(screen.getByLabelText('Verified')).toBeOnTheScreen();
  expect(screen.queryByText('Verify your photos')).toBeNull();
});

test.each([
  ['moderator', 1],
  ['member', 0],
])('a %s has %i links to the moderator queue', async (role, expectedCount) => {
  await renderTab({ role });

  expect(screen.queryAllByText('Moderator queue')).toHaveLength(expectedCount);
});
