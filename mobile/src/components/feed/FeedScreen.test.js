import { act, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildAccount, buildPublicProfile } from '../../../testing/factories';
import { fakeServer } from '../../../testing/fakeServer';
import { enterText, pressButton } from '../../../testing/interactions';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import navigationRef from '../../navigation/navigationRef';
import { MINUTE_MS } from '../../utils/timeZones';
import FeedScreen from './FeedScreen';
import useRefusedLikeListener from './hooks/useRefusedLikeListener';

const YUKI = buildPublicProfile();
const HANA = buildPublicProfile({ userId: 'user-hana', name: 'Hana' });

const FeedWithListener = ({ onRender = () => {} }) => {
  useRefusedLikeListener();
  return (
    <Profiler id="feed" onRender={onRender}>
      <FeedScreen />
    </Profiler>
  );
};

const findTopCard = (name) => screen.findByRole('button', { name: `View profile: ${name}, 28` });

const enterComment = async (comment) => {
  await pressButton('Like with a comment');
  await enterText('Your comment', comment);
};

const dragCard = ({ userId }, translationX, state = State.END) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId(`swipe-${userId}`), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: translationX / 3 },
      { translationX: translationX / 2 },
      { translationX },
      { state, translationX, velocityX: 0 },
    ]),
  );

const renderFeed = async ({ allowance, status = 'active', onRender } = {}) => {
  const account = buildAccount({
    status,
    serverTime: new Date(Date.now()).toISOString(),
    allowance: { ...buildAccount().allowance, ...allowance },
  });
  const view = await renderWithProviders(<FeedWithListener onRender={onRender} />, {
    account,
    routeNames: ['ProfileDetail', 'Store'],
  });
  await findTopCard('Yuki');
  return view;
};

beforeEach(() => {
  fakeServer.respond('GET /feed', { items: [YUKI, HANA], nextCursor: null });
  fakeServer.respond('POST /likes', { match: null });
  fakeServer.respond('POST /passes', null);
});

test.each([
  ['the country', /Japan$/],
  ['what the member is looking for', 'Relationship'],
  ['the distance approach', 'Open to relocate'],
  ['the translated text', 'Calls on Sunday mornings.'],
  ['the interests', 'Hiking'],
])('a card shows %s', async (_, expectedText) => {
  fakeServer.respond('GET /feed', { items: [YUKI], nextCursor: null });

  await renderFeed();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [true, 1],
  [false, 0],
])('a card with verified=%s has %i badges', async (verified, expectedCount) => {
  fakeServer.respond('GET /feed', { items: [{ ...YUKI, verified }], nextCursor: null });

  await renderFeed();

  expect(screen.queryAllByRole('img', { name: 'Verified' })).toHaveLength(expectedCount);
});

test('the header shows the countdown of a running Boost', async () => {
  const boostUntil = new Date(Date.now() + 25 * MINUTE_MS).toISOString();

  await renderWithProviders(<FeedScreen />, { account: buildAccount({ boostUntil }) });

  await findTopCard('Yuki');
  expect(screen.getByRole('button', { name: /^Boost time left: 2\d:/ })).toBeOnTheScreen();
});

test('the next page follows the last card of the first', async () => {
  fakeServer.respond('GET /feed', ({ params }) =>
    params.cursor ? { items: [HANA], nextCursor: null } : { items: [YUKI], nextCursor: 'page-2' },
  );
  await renderFeed();

  await pressButton('Pass');

  expect(await findTopCard('Hana')).toBeOnTheScreen();
});

describe('dragging', () => {
  // At the start of a minute, no clock on the cards ticks during a test.
  beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-15T12:00:00Z')));
  afterEach(() => Date.now.mockRestore());

  test('causes no React render', async () => {
    const handleRender = jest.fn();
    await renderFeed({ onRender: handleRender });
    handleRender.mockClear();

    await dragCard(YUKI, 90);

    expect(handleRender).not.toHaveBeenCalled();
  });

  test.each([
    [200, 'POST /likes'],
    [-200, 'POST /passes'],
  ])('by %i points sends %s and shows the next card', async (translationX, route) => {
    await renderFeed();

    await dragCard(YUKI, translationX);

    await findTopCard('Hana');
    await waitFor(() =>
      expect(fakeServer.getRequestBodies(route)).toMatchObject([{ toUserId: YUKI.userId }]),
    );
  });

  test('keeps the card when the system cancels the gesture', async () => {
    await renderFeed();

    await dragCard(YUKI, 200, State.CANCELLED);

    expect(await findTopCard('Yuki')).toBeOnTheScreen();
  });
});

test('a second press answers the next card while the first one is still leaving', async () => {
  await renderFeed();

  await pressButton('Pass');
  await pressButton('Like');

  await waitFor(() =>
    expect(fakeServer.getRequestBodies('POST /likes')).toMatchObject([{ toUserId: HANA.userId }]),
  );
});

test('a tap on the photo shows the next one', async () => {
  await renderFeed();

  await pressButton('Next photo');

  expect(screen.getByLabelText('Yuki, photo 2 of 2')).toBeOnTheScreen();
});

describe('limits', () => {
  test.each([
    ['Like', 'likes'],
    ['Priority Like', 'priorityLikes'],
  ])('%s with an empty balance opens the Store', async (buttonName, reason) => {
    const { getCurrentRoute } = await renderFeed({ allowance: { likesRemaining: 0 } });

    await pressButton(buttonName);

    expect(getCurrentRoute()).toMatchObject({ name: 'Store', params: { reason } });
  });

  test.each([
    ['Like', { likesRemaining: null }],
    ['Like', { likesRemaining: 0, likesResetAt: '2020-01-01T00:00:00Z' }],
    ['Priority Like', { likesRemaining: 0, priorityLikeBalance: 1 }],
  ])('%s is sent with the allowance %j', async (buttonName, allowance) => {
    await renderFeed({ allowance });

    await pressButton(buttonName);

    await waitFor(() => expect(fakeServer.getRequestBodies('POST /likes')).toHaveLength(1));
  });

  test('the card and the typed comment stay when the Store opens', async () => {
    await renderFeed({ allowance: { likesRemaining: 0 } });
    await enterComment('Lovely mountains!');
    await pressButton('Send like');

    act(() => navigationRef.goBack());

    await findTopCard('Yuki');
    await pressButton('Like with a comment');
    expect(screen.getByLabelText('Your comment')).toHaveDisplayValue('Lovely mountains!');
  });

  test('a suspended member is told why a like is not sent', async () => {
    await renderFeed({ status: 'suspended' });

    await pressButton('Like');

    expect(screen.getByRole('alert')).toHaveTextContent(/while your account is suspended/);
  });
});

describe('a queued like that the server refuses', () => {
  test('opens the Store for the error "limit"', async () => {
    fakeServer.refuse('POST /likes', 403, { code: 'limit' });
    const { getCurrentRoute } = await renderFeed();

    await pressButton('Like');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Store'));
  });

  test('returns its card, and the next like sends its comment', async () => {
    fakeServer.refuse('POST /likes', 403, { code: 'forbidden' });
    await renderFeed();
    await enterComment('Lovely mountains!');
    await pressButton('Send like');
    await screen.findByText(/^Your like for Yuki wasn’t sent/);
    await findTopCard('Yuki');

    await pressButton('Like');

    await waitFor(() =>
      expect(fakeServer.getRequestBodies('POST /likes')[1].comment).toBe('Lovely mountains!'),
    );
  });
});

describe('the comment sheet', () => {
  test.each([
    [200, false],
    [201, true],
  ])('with %i emoji has a Send button with disabled=%s', async (emojiCount, disabled) => {
    await renderFeed();

    await enterComment('🌷'.repeat(emojiCount));

    expect(screen.getByRole('button', { name: 'Send like', disabled })).toBeOnTheScreen();
  });

  test('asks before it discards typed text', async () => {
    await renderFeed();
    await enterComment('Lovely');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('the empty feed links to Preferences', async () => {
  fakeServer.respond('GET /feed', { items: [], nextCursor: null });
  const { getCurrentRoute } = await renderWithProviders(<FeedScreen />, {
    routeNames: ['Preferences'],
  });

  await pressButton('Open Preferences');

  expect(getCurrentRoute().name).toBe('Preferences');
});

test('Retry loads the feed after an error', async () => {
  fakeServer.refuse('GET /feed', 500, { code: 'internal_error' });
  await renderWithProviders(<FeedScreen />);
  await screen.findByRole('button', { name: 'Retry' });
  fakeServer.respond('GET /feed', { items: [YUKI], nextCursor: null });

  await pressButton('Retry');

  expect(await findTopCard('Yuki')).toBeOnTheScreen();
});
