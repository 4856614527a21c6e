import { test as base, expect } from '@playwright/test';

import { callApi } from './api';
import { APP_PORT, APP_URL } from './environment';

const TOKEN_STORAGE_KEY = 'sameMoon.token';
// No seeded member has this age, so a feed restricted to it holds only the members of one test.
export const TEST_AGE = Number(process.env.E2E_AGE ?? 40);

const MEMBER_DEFAULTS = {
  age: TEST_AGE,
  tier: 'free',
  verified: false,
  boostBalance: 0,
  priorityLikeBalance: 0,
};

const buildStorageState = (token) => ({
  cookies: [],
  origins: [{ origin: APP_URL, localStorage: [{ name: TOKEN_STORAGE_KEY, value: token }] }],
});

export const test = base.extend({
  /**
   * `createMember('yuki', { tier: 'plus' })` copies a demo member into a new account. The overrides
   * are the fields of `SeedMember` in backend/dev/seed/content.py.
   */
  createMember: async ({}, provide) => {
    const members = [];
    await provide(async (key, overrides) => {
      const values = { ...MEMBER_DEFAULTS, ...overrides };
      const account = await callApi(`POST /dev/members/${key}`, values);
      const member = { ...account, callApi: (route, body) => callApi(route, body, account.token) };
      members.push(member);
      if (values.age === TEST_AGE) {
        const { preferences } = await member.callApi('GET /me');
        const ageRange = { ageMin: TEST_AGE, ageMax: TEST_AGE };
        await member.callApi('PUT /preferences', { ...preferences, ...ageRange });
      }
      return member;
    });
    // The request fails for a member whom the test has already deleted or banned.
    await Promise.allSettled(members.map((member) => member.callApi('DELETE /me')));
  },

  /** `setFakes({ translator: 'failing' })` sets the server's fakes until the test ends. */
  setFakes: async ({}, provide) => {
    const initialControls = await callApi('GET /dev/fakes');
    await provide((controls) => callApi('PATCH /dev/fakes', controls));
    await callApi('PATCH /dev/fakes', initialControls);
  },

  /**
   * `openApp(member)` opens the app on a new device, signed in unless `member` is null. An uncaught
   * exception on any device fails the test.
   */
  openApp: async ({ browser }, provide) => {
    const contexts = [];
    const pageErrors = [];
    await provide(async (member, contextOptions) => {
      const context = await browser.newContext({
        timezoneId: member?.timeZone,
        storageState: member ? buildStorageState(member.token) : undefined,
        ...contextOptions,
      });
      contexts.push(context);
      // Metro's hot reloading would otherwise restart the app during a test.
      await context.routeWebSocket(new RegExp(`:${APP_PORT}/`), () => {});
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto('/');
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
