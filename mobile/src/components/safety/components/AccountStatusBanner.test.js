import { screen, waitFor } from '@testing-library/react-native';

import { buildAccount, buildPhoto } from '../../../../testing/factories';
import { fakeServer } from '../../../../testing/fakeServer';
import { pressButton } from '../../../../testing/interactions';
import { renderWithProviders } from '../../../../testing/renderWithProviders';
import AccountStatusBanner from './AccountStatusBanner';

const buildPhotos = (moderation) => [buildPhoto(), buildPhoto({ id: 'photo-2', moderation })];

const renderBanner = (overrides) =>
  renderWithProviders(<AccountStatusBanner />, { account: buildAccount(overrides) });

test.each([
  [
    'a suspension before a pause',
    { status: 'suspended', statusReason: 'scam', paused: true },
    /Reason: Scam/,
  ],
  ['a photo that awaits its check', { photos: buildPhotos('pending') }, /checking your photos/],
  ['a rejected photo', { photos: buildPhotos('rejected') }, /once you have 2 approved photos/],
])('explains %s', async (_, overrides, expectedText) => {
  await renderBanner(overrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Resume ends a pause and removes the banner', async () => {
  fakeServer.respond('PATCH /me', ({ body }) => buildAccount({ paused: true, ...body }));
  await renderBanner({ paused: true });

  await pressButton('Resume');

  await waitFor(() => expect(screen.queryByText(/./)).toBeNull());
});
