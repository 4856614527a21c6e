import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

import { isRightToLeftLanguage, resolveLanguage } from '../../src/i18n/languages';
import { PANEL_WIDTH, WIDE_WINDOW_WIDTH } from '../panel/DevFrame';
import DateTimeField from './DateTimeField';

const TOKEN_KEY = 'sameMoon.token';
const DIRECTION_KEY = 'sameMoon.direction';
const PHONE_WIDTH = 390;

// The transform makes the body contain sheets and dialogs, which have a fixed position.
// The slider relies on React Native swapping left and right, which a browser does not do.
const PAGE_STYLES = `
  @media (min-width: ${WIDE_WINDOW_WIDTH}px) {
    html { background: #1d1647; }
    body {
      width: ${PHONE_WIDTH}px;
      margin: 0 auto;
      transform: translateX(${-PANEL_WIDTH / 2}px);
    }
  }
  [dir='rtl'] [data-testid='age-slider'] { direction: ltr; transform: scaleX(-1); }
`;

const tokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};

const createUploadFile = async ({ uri, name, type }) => {
  const response = await fetch(uri);
  return new File([await response.blob()], name, { type });
};

const shareFile = async ({ name, mimeType, text }) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
};

/** Like a phone, the page follows the device's language until the app sets a direction. */
const readDirection = () =>
  localStorage.getItem(DIRECTION_KEY) ??
  (isRightToLeftLanguage(resolveLanguage(getLocales())) ? 'rtl' : 'ltr');

const reloadWithDirection = async (isRightToLeft) => {
  localStorage.setItem(DIRECTION_KEY, isRightToLeft ? 'rtl' : 'ltr');
  window.location.reload();
};

/** Prepares the page, and returns substitutes for the services that a browser lacks. */
const setUpBrowser = () => {
  document.head.appendChild(document.createElement('style')).textContent = PAGE_STYLES;
  document.body.dir = readDirection();
  I18nManager.isRTL = document.body.dir === 'rtl';

  return {
    createUploadFile,
    DateTimeField,
    layoutDirection: { isRightToLeft: I18nManager.isRTL, reloadWithDirection },
    openSettings: async () => window.alert('On a phone, this opens the settings of Same Moon.'),
    shareFile,
    tokenStorage,
  };
};

export default setUpBrowser;
