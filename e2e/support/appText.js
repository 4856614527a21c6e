import { readFileSync } from 'node:fs';
import path from 'node:path';

import englishCatalog from '../../mobile/src/i18n/locales/en';

const LOCALES_DIRECTORY = path.resolve(__dirname, '../../mobile/src/i18n/locales');

const readCatalog = (language) =>
  JSON.parse(readFileSync(path.join(LOCALES_DIRECTORY, `${language}.json`), 'utf8'));

const findText = (catalog, key) => key.split('.').reduce((node, name) => node?.[name], catalog);

/** Returns the interface text for an i18next `key`. Like the app, it falls back to English. */
export const getAppText = (key, language = 'en') =>
  (language !== 'en' && findText(readCatalog(language), key)) || findText(englishCatalog, key);
