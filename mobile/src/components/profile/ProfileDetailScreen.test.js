import { screen, waitFor } from '@testing-library/react-native';

import {
  buildAccount,
  buildPhoto,
  buildPublicProfile,
  buildTranslatedText,
} from '../../../testing/factories';
import { fakeServer } from '../../../testing/fakeServer';
import { answerDialog, pressButton } from '../../../testing/interactions';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import useLikes from '../../state/hooks/useLikes';
import ProfileDetailScreen from './ProfileDetailScreen';

const YUKI = buildPublicProfile();
const PROFILE_ROUTE = `GET /profiles/${YUKI.userId}`;

const ProfileAboveLikes = () => {
  useLikes();
  return <ProfileDetailScreen />;
};

const renderProfile = (options) =>
  renderWithProviders(<ProfileAboveLikes />, { params: { userId: YUKI.userId }, ...options });

const respondWithProfile = (overrides) =>
  fakeServer.respond(PROFILE_ROUTE, { ...YUKI, swiped: false, ...overrides });

const respondWithLike = () => {
  const comment = buildTranslatedText({ sourceHash: 'comment', translatedText: 'Lovely photo!' });
  const like = { id: 'like-1', priority: false, profile: YUKI, comment, scamWarning: false };
  fakeServer.respond('GET /likes', { items: [like], nextCursor: null, totalCount: 1 });
};

test('every photo is shown', async () => {
  respondWithProfile({ photos: ['a', 'b', 'c', 'd'].map((id) => buildPhoto({ id })) });

  await renderProfile();

  expect(await screen.findAllByLabelText(/^Yuki, photo \d of 4$/)).toHaveLength(4);
});

test('Show original reveals the text as it was written', async () => {
  respondWithProfile();
  await renderProfile();

  await pressButton(/Show original/);

  expect(screen.getByText(YUKI.distanceText.originalText)).toBeOnTheScreen();
});

test.each([
  [{ startMinute: 600, endMinute: 750 }, /^2 h 30 min a day, 10:00.*12:30.* your time$/],
  [{ startMinute: 1320, endMinute: 540 }, /^2 h a day, .* and .* your time$/],
  [{ startMinute: 60, endMinute: 420 }, /^Your usual hours don’t overlap/],
])('the active hours %j are summarized', async (activeHours, expected) => {
  respondWithProfile({ timeZone: 'Europe/Madrid', activeHours });

  await renderProfile();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

describe('Like', () => {
  beforeEach(() => {
    respondWithProfile();
    fakeServer.respond('POST /likes', { match: null });
  });

  test('sends a like', async () => {
    await renderProfile();

    await pressButton('Like');

    await waitFor(() => expect(fakeServer.getRequests('POST /likes')).toHaveLength(1));
  });

  test('closes the screen', async () => {
    const { getCurrentRoute } = await renderProfile();

    await pressButton('Like');

    expect(getCurrentRoute().name).toBe('Tabs');
  });
});

test('Priority Like sends a like with priority', async () => {
  const allowance = { ...buildAccount().allowance, priorityLikeBalance: 1 };
  respondWithProfile();
  fakeServer.respond('POST /likes', { match: null });
  await renderProfile({ account: buildAccount({ allowance }) });

  await pressButton('Priority Like');

  await waitFor(() =>
    expect(fakeServer.getRequestBodies('POST /likes')).toMatchObject([{ priority: true }]),
  );
});

test('the menu blocks the member', async () => {
  respondWithProfile();
  fakeServer.respond('POST /blocks', null);
  await renderProfile();
  await pressButton('More options');
  await pressButton('Block');
  await screen.findByText('Block Yuki?');

  await answerDialog('Block');

  await screen.findByText('You blocked Yuki.');
  expect(fakeServer.getRequestBodies('POST /blocks')).toEqual([{ blockedId: YUKI.userId }]);
});

test('a profile that was already swiped has no Like button', async () => {
  respondWithProfile({ swiped: true });

  await renderProfile();

  await screen.findByRole('heading', { name: 'Yuki, 28' });
  expect(screen.queryByRole('button', { name: 'Like' })).toBeNull();
});

test("the comment of that member's like is shown", async () => {
  respondWithProfile();
  respondWithLike();

  await renderProfile();

  expect(await screen.findByText('Lovely photo!')).toBeOnTheScreen();
});

test('the copy in a cached list is shown while the server is unreachable', async () => {
  respondWithLike();

  await renderProfile();

  expect(await screen.findByRole('heading', { name: 'Yuki, 28' })).toBeOnTheScreen();
});

test('a hidden profile is unavailable, even with a cached copy', async () => {
  respondWithLike();
  fakeServer.refuse(PROFILE_ROUTE, 404, { code: 'not_found' });

  await renderProfile();

  expect(await screen.findByText('This profile is no longer available')).toBeOnTheScreen();
});
