import { languages } from '../api/generated/catalog.json';
import catalogLoaders from './catalogLoaders';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
// In these forms a language can spell the number out, as the Arabic dual does.
const SMALL_COUNT_SUFFIX = /_(zero|one|two)$/;

const flattenCatalog = (node, prefix = '') =>
  Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenCatalog(value, `${prefix}${name}.`),
  );

const loadTexts = (language) => new Map(flattenCatalog(catalogLoaders[language]()));

const listBaseKeys = (keys) =>
  [...new Set(keys.map((key) => key.replace(PLURAL_SUFFIX, '')))].sort();

const listPluralKeys = (texts) => [...texts.keys()].filter((key) => PLURAL_SUFFIX.test(key)).sort();

const listPlaceholders = (key, text) =>
  (text.match(/{{.*?}}/g) ?? [])
    .filter((placeholder) => placeholder !== '{{count}}' || !SMALL_COUNT_SUFFIX.test(key))
    .sort();

const englishTexts = loadTexts('en');

test('every supported language has a catalog', () => {
  expect(Object.keys(catalogLoaders)).toEqual(languages);
});

describe.each(languages)('the %s catalog', (language) => {
  const texts = loadTexts(language);

  test('has exactly the English keys', () => {
    expect(listBaseKeys([...texts.keys()])).toEqual(listBaseKeys([...englishTexts.keys()]));
  });

  test('has exactly the CLDR plural forms of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = listBaseKeys(listPluralKeys(englishTexts)).flatMap((key) =>
      pluralCategories.map((category) => `${key}_${category}`),
    );

    expect(listPluralKeys(texts)).toEqual(expectedKeys.sort());
  });

  test('keeps the English placeholders', () => {
    const changedEntries = [...texts].filter(([key, text]) => {
      const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX, '_other')) ?? text;
      return String(listPlaceholders(key, text)) !== String(listPlaceholders(key, englishText));
    });

    expect(changedEntries).toEqual([]);
  });
});
