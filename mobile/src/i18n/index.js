// Hermes has no Intl.PluralRules, without which i18next picks wrong plural forms.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import catalogLoaders from './catalogLoaders';
import getIntlFormatter from './getIntlFormatter';
import { DEFAULT_LANGUAGE } from './languages';

const i18n = createInstance();

/** Writes the number `value` in the digits of `language`. */
export const formatNumber = (value, language = i18n.language) =>
  getIntlFormatter('NumberFormat', language, { useGrouping: false }).format(value);

// With `alwaysFormat`, every interpolated value passes through this i18next plugin.
const numberFormatter = {
  type: 'formatter',
  format: (value, _, language) =>
    typeof value === 'number' ? formatNumber(value, language) : value,
};

i18n
  .use(initReactI18next)
  .use(numberFormatter)
  .init({
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: { [DEFAULT_LANGUAGE]: { translation: catalogLoaders[DEFAULT_LANGUAGE]() } },
    initAsync: false,
    interpolation: { alwaysFormat: true, escapeValue: false },
  });

/** Loads the catalog of `language` and switches the interface to it, synchronously. */
export const activateLanguage = (language) => {
  if (!i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle(language, 'translation', catalogLoaders[language]());
  }
  i18n.changeLanguage(language);
};

export default i18n;
