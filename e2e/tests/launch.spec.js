import { API_PORT } from '../support/environment';
import { expect, test } from '../support/fixtures';

const IDLE_DURATION_MS = 5000;

test('a launch makes at most 5 requests, and an idle app makes none', async ({
  createMember,
  openApp,
}) => {
  await createMember('yuki');
  const page = await openApp(await createMember('mateo', { language: 'en' }));
  await expect(page.getByText(/^Yuki, /)).toBeVisible();
  const requestedPaths = [];
  const recordRequest = (request) => {
    const { pathname, port } = new URL(request.url());
    if (port === String(API_PORT) && !pathname.startsWith('/media/')) requestedPaths.push(pathname);
  };
  page.on('request', recordRequest).on('websocket', recordRequest);

  await page.reload();
  await expect(page.getByText(/^Yuki, /)).toBeVisible();
  await page.waitForTimeout(IDLE_DURATION_MS);

  expect(requestedPaths.sort()).toEqual(['/feed', '/likes', '/matches', '/me', '/socket.io/']);
});
