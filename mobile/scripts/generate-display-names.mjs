// Writes the country, language and time zone city names of every app language from CLDR, because
// Hermes has no Intl.DisplayNames.
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const catalog = require('../src/api/generated/catalog.json');

const OUTPUT_URL = new URL('../src/i18n/generated/displayNames.js', import.meta.url);

// CLDR uses canonical codes, such as `fil` for `tl`.
const getCldrCode = (language) => Intl.getCanonicalLocales(language)[0];

const readCldrNames = (language, tableName) => {
  const locale = getCldrCode(language);
  const file = require(`cldr-localenames-full/main/${locale}/${tableName}.json`);
  return file.main[locale].localeDisplayNames[tableName];
};

const readCountryName = (country, language) => {
  const names = readCldrNames(language, 'territories');
  // The long form of Hong Kong does not fit on a profile card.
  return (country === 'HK' && names['HK-alt-short']) || names[country];
};

// CLDR capitalizes the Vietnamese word for "language", which is lower case inside a sentence.
const readLanguageName = (namedLanguage, language) =>
  readCldrNames(language, 'languages')[getCldrCode(namedLanguage)].replace(/^Tiếng/, 'tiếng');

const readNativeCountryName = (country) => {
  const { language } = new Intl.Locale('und', { region: country }).maximize();
  try {
    return readCountryName(country, language) ?? readCountryName(country, 'en');
  } catch (error) {
    // CLDR has no territory names in the main language of a few countries.
    if (error.code !== 'MODULE_NOT_FOUND') throw error;
    return readCountryName(country, 'en');
  }
};

const readNativeLanguageName = (language) => {
  const name = readLanguageName(language, language);
  return name[0].toLocaleUpperCase(language) + name.slice(1);
};

// CLDR files a zone under its first alias, such as Asia/Calcutta for Asia/Kolkata.
const timeZones = Object.values(require('cldr-bcp47/bcp47/timezone.json').keyword.u.tz)
  .filter((entry) => entry._alias?.includes('/'))
  .map((entry) => {
    const [cldrId] = entry._alias.split(' ');
    return { cldrId, ianaId: entry._iana ?? cldrId };
  });

/** Devices report either id. A city that is spelled as in its id is omitted. */
const readCityNames = (language) => {
  const locale = getCldrCode(language);
  const file = require(`cldr-dates-full/main/${locale}/timeZoneNames.json`);
  const { zone } = file.main[locale].dates.timeZoneNames;
  return Object.fromEntries(
    timeZones.flatMap(({ cldrId, ianaId }) => {
      const name = cldrId.split('/').reduce((node, key) => node?.[key], zone)?.exemplarCity;
      return [cldrId, ianaId].filter((id) => !id.endsWith(`/${name}`)).map((id) => [id, name]);
    }),
  );
};

const mapCodes = (codes, readName) =>
  Object.fromEntries(codes.map((code) => [code, readName(code)]));

const formatLoader = (language) => {
  const names = {
    countries: mapCodes(catalog.countries, (country) => readCountryName(country, language)),
    languages: mapCodes(catalog.languages, (code) => readLanguageName(code, language)),
    cities: readCityNames(language),
  };
  return `  ${language}: () => (${JSON.stringify(names)}),`;
};

const nativeNames = {
  countries: mapCodes(catalog.countries, readNativeCountryName),
  languages: mapCodes(catalog.languages, readNativeLanguageName),
};

// Other English names that people search for, such as "Turkey" and "UK".
const englishNames = readCldrNames('en', 'territories');
const alternativeNames = {
  countries: mapCodes(
    catalog.countries,
    (country) => englishNames[`${country}-alt-variant`] ?? englishNames[`${country}-alt-short`],
  ),
  languages: { fa: 'Farsi', tl: 'Tagalog', zh: 'Mandarin' },
};
alternativeNames.countries.US = 'USA';

writeFileSync(
  OUTPUT_URL,
  `// Generated from Unicode CLDR (Unicode License v3) by \`npm run generate\`. Do not edit.
export const nativeNames = ${JSON.stringify(nativeNames)};

export const alternativeNames = ${JSON.stringify(alternativeNames)};

export const nameLoaders = {
${catalog.languages.map(formatLoader).join('\n')}
};
`,
);
