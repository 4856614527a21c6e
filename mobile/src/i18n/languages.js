import catalog from '../api/generated/catalog.json';

export const DEFAULT_LANGUAGE = 'en';

const RIGHT_TO_LEFT_LANGUAGES = ['ar', 'fa', 'he', 'ur'];

// Devices report these withdrawn or broader codes for languages that the app supports.
const LANGUAGE_ALIASES = { fil: 'tl', in: 'id', iw: 'he', nn: 'nb', no: 'nb' };

export const isRightToLeftLanguage = (language) => RIGHT_TO_LEFT_LANGUAGES.includes(language);

/** Returns the first supported language of the device's `locales`, or the default language. */
export const resolveLanguage = (locales) =>
  locales
    .map(({ languageTag }) => languageTag.split(/[-_]/)[0].toLowerCase())
    .map((code) => LANGUAGE_ALIASES[code] ?? code)
    .find((code) => catalog.languages.includes(code)) ?? DEFAULT_LANGUAGE;
