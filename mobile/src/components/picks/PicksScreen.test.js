import { screen, waitFor } from '@testing-library/react-native';

import { buildAccount, buildPublicProfile } from '../../../testing/factories';
import { fakeServer } from '../../../testing/fakeServer';
import { enterText, pressButton } from '../../../testing/interactions';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { MINUTE_MS } from '../../utils/timeZones';
import PicksScreen from './PicksScreen';

const buildPick = (overrides) =>
  buildPublicProfile({ reason: { kind: 'recently_active', count: null }, ...overrides });

const buildPage = (items, minutesUntilRefresh = 570) => ({
  items,
  nextCursor: null,
  totalCount: items.length,
  refreshesAt: new Date(Date.now() + minutesUntilRefresh * MINUTE_MS).toISOString(),
});

const renderPicks = (response, options) => {
  fakeServer.respond('GET /picks', response);
  return renderWithProviders(<PicksScreen />, options);
};

test.each([
  [{ kind: 'shared_interests', count: 4 }, '4 shared interests'],
  [{ kind: 'overlapping_hours', count: 1 }, '1 hour together'],
  [{ kind: 'same_looking_for', count: null }, 'Looking for the same'],
  [{ kind: 'same_distance_approach', count: null }, 'Also open to relocate'],
  [{ kind: 'recently_active', count: null }, 'Recently active'],
])('the reason %j reads "%s"', async (reason, expected) => {
  await renderPicks(buildPage([buildPick({ reason })]));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('the header counts down to the next set', async () => {
  await renderPicks(buildPage([buildPick()]));

  expect(await screen.findByLabelText(/^New in 9 h \d+ min$/)).toBeOnTheScreen();
});

test('a pick can get a Priority Like', async () => {
  const allowance = { ...buildAccount().allowance, priorityLikeBalance: 1 };
  fakeServer.respond('POST /likes', { match: null });
  await renderPicks(buildPage([buildPick()]), { account: buildAccount({ allowance }) });

  await pressButton('Priority Like: Yuki');

  await waitFor(() =>
    expect(fakeServer.getRequestBodies('POST /likes')).toMatchObject([{ priority: true }]),
  );
});

test('a pick can be liked with a comment', async () => {
  fakeServer.respond('POST /likes', { match: null });
  await renderPicks(buildPage([buildPick()]));
  await pressButton('Like with a comment: Yuki');
  await enterText('Your comment', 'Hello!');

  await pressButton('Send like');

  await waitFor(() =>
    expect(fakeServer.getRequestBodies('POST /likes')).toMatchObject([{ comment: 'Hello!' }]),
  );
});

test('answering the last pick shows the finished state', async () => {
  fakeServer.respond('POST /passes', null);
  await renderPicks(buildPage([buildPick()]));

  await pressButton('Pass: Yuki');

  expect(await screen.findByText('That’s everyone for today')).toBeOnTheScreen();
});

test('a day without candidates offers Preferences', async () => {
  await renderPicks(buildPage([]));

  expect(await screen.findByRole('button', { name: 'Open Preferences' })).toBeOnTheScreen();
});

test('expired picks are replaced by the next set', async () => {
  const pages = [buildPage([buildPick()], -1), buildPage([buildPick({ name: 'Hana' })])];

  await renderPicks(() => pages.shift());

  expect(await screen.findByText('Hana, 28')).toBeOnTheScreen();
});
