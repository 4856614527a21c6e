/** Finds elements by role and label. `language` is the app language, English by default. */
import { getAppText } from './appText';

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

export const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

/** Finds an element by the i18next `key` of its label. */
export const getControl = (page, role, key, language, values) =>
  page.getByRole(role, { name: getAppText(key, language, values), exact: true });

/** The cards of the current screen, or the card of `name`. The feed exposes only its top card. */
export const getProfileCards = (page, name = '', language) => {
  const pattern = getAppText('feed.viewProfile', language, { name: `${name}.*`, age: '\\d+' });
  return page.getByRole('button', { name: new RegExp(pattern) });
};

export const getMessageInput = (page, language) =>
  getControl(page, 'textbox', 'chat.inputLabel', language);

export const getMessageList = (page) => page.getByTestId('message-list');

export const getOfflineBanner = (page) =>
  page.getByRole('status').filter({ hasText: 'You’re offline' });
