/** Writes the local storage entries that mobile/dev reads. */
import { APP_URL } from './environment';

export const buildSignedInStorage = (token) => ({
  cookies: [],
  origins: [{ origin: APP_URL, localStorage: [{ name: 'sameMoon.token', value: token }] }],
});

const setItem = (page, key, value) =>
  page.evaluate((entry) => localStorage.setItem(...entry), [key, value]);

/** Sets the outcome of one of the fakes in mobile/dev/fakes/outcomes.js. */
export const setAppFake = (page, name, outcome) => setItem(page, `sameMoon.fake.${name}`, outcome);

/** Makes the next start of the app come from a tap on a notification with `data`. */
export const setLaunchNotification = (page, data) =>
  setItem(page, 'sameMoon.launchNotification', JSON.stringify(data));
