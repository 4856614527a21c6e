import { countCodePoints, extractDigits, markParagraphDirection } from './text';

test('an emoji counts as one code point', () => {
  expect(countCodePoints('🌷'.repeat(200))).toBe(200);
});

test.each(['١٢٣٤٥٦', '۱۲۳۴۵۶', '१२३४५६', '১২৩৪৫৬', '๑๒๓๔๕๖', '１２３４５６', ' 123-456 '])(
  'the digits of "%s" are 123456',
  (text) => {
    expect(extractDigits(text)).toBe('123456');
  },
);

test.each([
  ['ليلى reads it in Arabic.', 'ltr', '\u200e'],
  ['Yuki تقرأ باليابانية.', 'rtl', '\u200f'],
  ['25 – 38', 'rtl', '\u200f'],
  ['2 likes', 'ltr', ''],
  ['🇯🇵 اليابان', 'rtl', ''],
])('the paragraph "%s" gets the direction %s', (text, direction, expectedMark) => {
  expect(markParagraphDirection(text, direction)).toBe(expectedMark + text);
});
