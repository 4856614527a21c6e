import { readFileSync } from 'node:fs';
import path from 'node:path';

const LOCALES_DIRECTORY = path.resolve(__dirname, '../../mobile/src/i18n/locales');

const readCatalog = (language) =>
  JSON.parse(readFileSync(path.join(LOCALES_DIRECTORY, `${language}.json`), 'utf8'));

/** Returns the interface text for an i18next `key`, with `values` in its placeholders. */
export const getAppText = (key, language = 'en', values = {}) =>
  key
    .split('.')
    .reduce((node, name) => node[name], readCatalog(language))
    .replace(/{{(\w+)}}/g, (_, name) => values[name]);
