import i18n, { activateLanguage } from '.';

test.each([
  ['en', '28'],
  ['fa', '۲۸'],
  ['bn', '২৮'],
])('a number in a %s text has the digits of that language', (language, expectedDigits) => {
  activateLanguage(language);

  expect(i18n.t('common.nameAndAge', { name: 'Yuki', age: 28 })).toContain(expectedDigits);
});

test.each(['{{age}}', '$t(common.back)', '<b>$&</b>'])('the name %s stays as typed', (name) => {
  expect(i18n.t('common.nameAndAge', { name, age: 28 })).toBe(`${name}, 28`);
});
