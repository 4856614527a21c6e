import { countCodePoints, extractDigits } from './text';

test('an emoji counts as one code point', () => {
  expect(countCodePoints('🌷'.repeat(200))).toBe(200);
});

test.each(['١٢٣٤٥٦', '۱۲۳۴۵۶', '१२३४५६', '১২৩৪৫৬', '๑๒๓๔๕๖', '１２３４５６', ' 123-456 '])(
  'the digits of "%s" are 123456',
  (text) => {
    expect(extractDigits(text)).toBe('123456');
  },
);
