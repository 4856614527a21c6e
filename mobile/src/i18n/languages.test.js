import { resolveLanguage } from './languages';

test.each([
  [['iw-IL'], 'he'],
  [['in-ID'], 'id'],
  [['no-NO'], 'nb'],
  [['fil-PH'], 'tl'],
  [['zh-Hant-TW'], 'zh'],
  [['ca-ES', 'es-ES'], 'es'],
  [['is-IS'], 'en'],
])('device locales %j resolve to %s', (languageTags, expectedLanguage) => {
  const locales = languageTags.map((languageTag) => ({ languageTag }));

  expect(resolveLanguage(locales)).toBe(expectedLanguage);
});
