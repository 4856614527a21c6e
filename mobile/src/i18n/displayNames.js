import catalog from '../api/generated/catalog.json';
import { matchesSearchQuery } from '../utils/text';
import { alternativeNames, nameLoaders, nativeNames } from './generated/displayNames';
import i18n from './index';
import { DEFAULT_LANGUAGE } from './languages';

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.codePointAt(0);

const namesByLanguage = {};

const getNames = (language = i18n.language) =>
  (namesByLanguage[language] ??= nameLoaders[language]());

export const getCountryName = (country) => getNames().countries[country];

export const getCountryFlag = (country) =>
  String.fromCodePoint(
    ...Array.from(country, (letter) => letter.codePointAt(0) + REGIONAL_INDICATOR_OFFSET),
  );

export const getCountryLabel = (country) => `${getCountryFlag(country)} ${getCountryName(country)}`;

/** Returns the name of `language` in the interface language, as written inside a sentence. */
export const getLanguageName = (language) => getNames().languages[language];

export const getNativeLanguageName = (language) => nativeNames.languages[language];

/** Returns the city of an IANA zone in the interface language: "Tokio" in German for Asia/Tokyo. */
export const getTimeZoneCity = (timeZone) =>
  getNames().cities[timeZone] ?? timeZone.split('/').pop().replaceAll('_', ' ');

const searchCatalog = (listName, query, getSortName, getKeyword) => {
  const { compare } = new Intl.Collator(i18n.language);
  const nameTables = [getNames(), getNames(DEFAULT_LANGUAGE), nativeNames, alternativeNames];
  const listNames = (code) =>
    [...nameTables.map((table) => table[listName][code]), getKeyword?.(code)].filter(Boolean);

  return catalog[listName]
    .filter((code) => matchesSearchQuery(listNames(code), query))
    .sort((first, second) => compare(getSortName(first), getSortName(second)));
};

/**
 * Returns the sorted country codes whose localized, English or native name, or optional
 * `getKeyword(country)`, contains `query`.
 */
export const searchCountries = (query, getKeyword) =>
  searchCatalog('countries', query, getCountryName, getKeyword);

/** Returns the sorted language codes whose localized, English or native name contains `query`. */
export const searchLanguages = (query) => searchCatalog('languages', query, getNativeLanguageName);
