import catalog from '../api/generated/catalog.json';
import {
  getCountryLabel,
  getCountryName,
  getLanguageName,
  getTimeZoneCity,
  searchCountries,
  searchLanguages,
} from './displayNames';
import { activateLanguage } from './index';

test.each([
  ['espana', 'ES'],
  ['JAPAN ', 'JP'],
  ['Deutschland', 'DE'],
  ['日本', 'JP'],
  ["cote d'ivoire", 'CI'],
  ['turkiye', 'TR'],
  ['Turkey', 'TR'],
  ['Czech Republic', 'CZ'],
])('searching countries for "%s" finds %s', (query, expectedCountry) => {
  expect(searchCountries(query)).toEqual([expectedCountry]);
});

test('a country is found by its localized name', () => {
  activateLanguage('fr');

  expect(searchCountries('allemagne')).toEqual(['DE']);
});

test('a language is found by its native name', () => {
  expect(searchLanguages('tieng viet')).toEqual(['vi']);
});

test('countries are sorted by the rules of the interface language', () => {
  activateLanguage('sv');

  expect(getCountryLabel(searchCountries('').at(-1))).toBe('🇦🇹 Österrike');
});

test.each(catalog.languages)('every country and language has a name in %s', (language) => {
  activateLanguage(language);

  const names = [
    ...catalog.countries.map(getCountryName),
    ...catalog.languages.map(getLanguageName),
  ];

  expect(names).not.toContain(undefined);
});

test.each([
  ['America/Argentina/Buenos_Aires', 'en', 'Buenos Aires'],
  ['Asia/Calcutta', 'en', 'Kolkata'],
  ['Asia/Kolkata', 'hi', 'कोलकाता'],
  ['Asia/Tokyo', 'ja', '東京'],
])('the city of %s in %s is "%s"', (timeZone, language, expectedCity) => {
  activateLanguage(language);

  expect(getTimeZoneCity(timeZone)).toBe(expectedCity);
});
