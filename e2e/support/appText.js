import { readFileSync } from 'node:fs';
import path from 'node:path';

const LOCALES_DIRECTORY = path.resolve(__dirname, '../../mobile/src/i18n/locales');

const readCatalog = (language) =>
  JSON.parse(readFileSync(path.join(LOCALES_DIRECTORY, `${language}.json`), 'utf8'));

const findText = (catalog, key) => key.split('.').reduce((node, name) => node?.[name], catalog);

/** Returns the interface text for an i18next `key`. */
export const getAppText = (key, language = 'en') => findText(readCatalog(language), key);
