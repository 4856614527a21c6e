// Hermes has no Intl.PluralRules, without which i18next picks wrong plural forms.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import catalogLoaders from './catalogLoaders';
import { DEFAULT_LANGUAGE } from './languages';

const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  resources: { [DEFAULT_LANGUAGE]: { translation: catalogLoaders[DEFAULT_LANGUAGE]() } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Loads the catalog of `language` and switches the interface to it, synchronously. */
export const activateLanguage = (language) => {
  if (!i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle(language, 'translation', catalogLoaders[language]());
  }
  i18n.changeLanguage(language);
};

export default i18n;
