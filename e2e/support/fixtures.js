import { randomInt } from 'node:crypto';
import { test as base, expect } from '@playwright/test';

import { buildMember, callApi, createSession, updatePreferences } from './api';
import { buildSignedInStorage } from './deviceStorage';
import { APP_PORT } from './environment';

// No seeded member and no other worker has this age, so a feed restricted to it holds only the
// members of one test.
export const TEST_AGE = 40 + Number(process.env.TEST_PARALLEL_INDEX ?? 0);

const MEMBER_DEFAULTS = {
  age: TEST_AGE,
  tier: 'free',
  verified: false,
  boostBalance: 0,
  priorityLikeBalance: 0,
};

// Any seven digits complete each prefix to a valid mobile number.
const PHONE_PREFIXES = { EG: '+20100', ES: '+3461', JP: '+81901' };

export const test = base.extend({
  /**
   * `createMember('yuki', { tier: 'plus' })` copies a demo member into a new account. The overrides
   * are the fields of `SeedMember` in backend/dev/seed/content.py.
   */
  createMember: async ({}, provide) => {
    const members = [];
    await provide(async (key, overrides) => {
      const values = { ...MEMBER_DEFAULTS, ...overrides };
      const member = buildMember(await callApi(`POST /dev/members/${key}`, values));
      members.push(member);
      if (values.age === TEST_AGE) {
        await updatePreferences(member, { ageMin: TEST_AGE, ageMax: TEST_AGE });
      }
      return member;
    });
    // The request fails for a member whom the test has already deleted or banned.
    await Promise.allSettled(members.map((member) => member.callApi('DELETE /me')));
  },

  /** `createPhone('JP')` returns an unused number, whose account is deleted afterwards. */
  createPhone: async ({}, provide) => {
    const phones = [];
    await provide((country = 'ES') => {
      phones.push(`${PHONE_PREFIXES[country]}${randomInt(1_000_000, 10_000_000)}`);
      return phones.at(-1);
    });
    for (const phone of phones) {
      const member = await createSession(phone);
      await member.callApi('DELETE /me');
    }
  },

  /** `setFakes({ translator: 'failing' })` sets the server's fakes until the test ends. */
  setFakes: async ({}, provide) => {
    const initialControls = await callApi('GET /dev/fakes');
    await provide((controls) => callApi('PATCH /dev/fakes', controls));
    await callApi('PATCH /dev/fakes', initialControls);
  },

  /**
   * `createDevice(member)` returns a blank page, which is signed in unless `member` is null. An
   * uncaught exception on any device fails the test.
   */
  createDevice: async ({ browser }, provide) => {
    const contexts = [];
    const pageErrors = [];
    await provide(async (member, contextOptions) => {
      const context = await browser.newContext({
        timezoneId: member?.timeZone,
        storageState: member ? buildSignedInStorage(member.token) : undefined,
        ...contextOptions,
      });
      contexts.push(context);
      // Metro's hot reloading would otherwise restart the app during a test.
      await context.routeWebSocket(new RegExp(`:${APP_PORT}/`), () => {});
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },

  /** `openApp(member)` starts the app on a new device. */
  openApp: async ({ createDevice }, provide) => {
    await provide(async (member, contextOptions) => {
      const page = await createDevice(member, contextOptions);
      await page.goto('/');
      return page;
    });
  },
});

export { expect };
