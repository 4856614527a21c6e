import { API_PORT } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { getProfileCards } from '../support/locators';

const IDLE_DURATION_MS = 5000;

test('a launch makes at most 5 requests, and an idle app makes none', async ({
  createMember,
  openApp,
}) => {
  await createMember('yuki');
  const page = await openApp(await createMember('mateo', { language: 'en' }));
  await expect(getProfileCards(page, 'Yuki')).toBeVisible();
  // The first launch on a device also saves its push token.
  await page.waitForTimeout(IDLE_DURATION_MS);
  const routes = [];
  const recordRoute = (method, url) => {
    const { pathname, port } = new URL(url);
    const isApiRequest = port === String(API_PORT) && !pathname.startsWith('/media/');
    if (isApiRequest) routes.push(`${method} ${pathname}`);
  };
  page.on('request', (request) => recordRoute(request.method(), request.url()));
  page.on('websocket', (socket) => recordRoute('GET', socket.url()));

  await page.reload();
  await expect(getProfileCards(page, 'Yuki')).toBeVisible();
  await page.waitForTimeout(IDLE_DURATION_MS);

  expect(routes.sort()).toEqual([
    'GET /feed',
    'GET /likes',
    'GET /matches',
    'GET /me',
    'GET /socket.io/',
  ]);
});
