import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildPublicProfile, buildTranslatedText } from '../../../testing/factories';
import { fakeServer } from '../../../testing/fakeServer';
import { pressButton } from '../../../testing/interactions';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import LikesScreen from './LikesScreen';

const BLURRED_LIKE = { priority: false, preview: 'data:image/png;base64,AAAA' };

const buildLike = (overrides) => ({
  id: 'like-1',
  priority: false,
  profile: buildPublicProfile(),
  comment: null,
  scamWarning: false,
  ...overrides,
});

const renderLikes = (items) => {
  fakeServer.respond('GET /likes', { items, nextCursor: null, totalCount: items.length });
  return renderWithProviders(<LikesScreen />, { routeNames: ['Boost', 'Store'] });
};

test('a free member sees the count and one blurred card for each like', async () => {
  await renderLikes([{ ...BLURRED_LIKE }, { ...BLURRED_LIKE }]);

  expect(await screen.findByRole('heading', { name: '2 likes' })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Someone likes you' })).toHaveLength(2);
});

test('the upgrade prompt opens the Store', async () => {
  const { getCurrentRoute } = await renderLikes([BLURRED_LIKE]);

  await pressButton('Get Plus');

  expect(getCurrentRoute()).toMatchObject({ name: 'Store', params: { reason: 'seeLikes' } });
});

test('Like back sends a like to the sender', async () => {
  fakeServer.respond('POST /likes', { match: null });
  await renderLikes([buildLike()]);

  await pressButton('Like back: Yuki');

  await waitFor(() =>
    expect(fakeServer.getRequests('POST /likes')[0].body.toUserId).toBe('user-yuki'),
  );
});

test('Pass sends a pass for the sender', async () => {
  fakeServer.respond('POST /passes', null);
  await renderLikes([buildLike()]);

  await pressButton('Pass: Yuki');

  await waitFor(() =>
    expect(fakeServer.getRequestBodies('POST /passes')).toEqual([{ toUserId: 'user-yuki' }]),
  );
});

test('a comment is shown translated', async () => {
  const comment = buildTranslatedText({ translatedText: 'Lovely photo!' });

  await renderLikes([buildLike({ comment })]);

  expect(await screen.findByText('Lovely photo!')).toBeOnTheScreen();
});

test('the scam warning of a comment opens the report sheet', async () => {
  await renderLikes([buildLike({ comment: buildTranslatedText(), scamWarning: true })]);

  await pressButton('Report');

  expect(await screen.findByRole('heading', { name: 'Report Yuki' })).toBeOnTheScreen();
});

test('the next page loads once every like of the first page is answered', async () => {
  const profile = buildPublicProfile({ userId: 'user-hana', name: 'Hana' });
  fakeServer.respond('POST /likes', { match: null });
  fakeServer.respond('GET /likes', ({ params }) =>
    params.cursor
      ? { items: [buildLike({ id: 'like-2', profile })], nextCursor: null, totalCount: 2 }
      : { items: [buildLike()], nextCursor: 'page-2', totalCount: 2 },
  );
  await renderWithProviders(<LikesScreen />);

  await pressButton('Like back: Yuki');

  expect(await screen.findByText('Hana, 28')).toBeOnTheScreen();
});

test('reaching the end again does not repeat a failed page request', async () => {
  fakeServer.respond('GET /likes', { items: [buildLike()], nextCursor: 'page-2', totalCount: 2 });
  await renderWithProviders(<LikesScreen />);
  const card = await screen.findByText('Yuki, 28');
  fakeServer.refuse('GET /likes', 500, { code: 'internal_error' });
  await fireEventAsync(card, 'endReached');
  await screen.findByRole('button', { name: 'Load more' });

  await fireEventAsync(card, 'endReached');

  expect(fakeServer.getRequests('GET /likes').filter(({ params }) => params.cursor)).toHaveLength(
    1,
  );
});

test('the empty state offers a Boost', async () => {
  const { getCurrentRoute } = await renderLikes([]);

  await pressButton('Boost my profile');

  expect(getCurrentRoute().name).toBe('Boost');
});
