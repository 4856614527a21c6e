import parsePhoneInput from './parsePhoneInput';

test.each([
  ['0151 23456789', 'DE'],
  ['(0151) 234-567-89 ', 'DE'],
  ['+49 0151 23456789', 'US'],
  ['+49 151-23456789', 'US'],
  ['0049 151 23456789', 'ES'],
  ['0049 151 23456789', 'JP'],
  ['0011 49 151 23456789', 'AU'],
  ['\u202a+49\u00a0151\u201123456789\u202c', 'US'],
  ['＋４９１５１２３４５６７８９', 'JP'],
  ['٠١٥١٢٣٤٥٦٧٨٩', 'DE'],
])('"%s" with country %s is +4915123456789', (text, country) => {
  expect(parsePhoneInput(text, country)).toBe('+4915123456789');
});

test.each(['', '612', 'my number'])('"%s" is not a phone number', (text) => {
  expect(parsePhoneInput(text, 'ES')).toBeNull();
});
