import { countFullYears, getDatePartOrder, isCalendarDate, isDatePartComplete } from './birthDate';

test.each([
  [new Date(2026, 1, 28, 23, 59), 17],
  [new Date(2026, 2, 1, 0, 0), 18],
])('on %s, someone born on 2008-02-29 is %i', (today, expectedAge) => {
  expect(countFullYears('2008-02-29', today)).toBe(expectedAge);
});

test.each(['', '1995--07', '1995-02-29', '1995-13-01', '95-01-01', '1995-00-10'])(
  '"%s" is not a calendar date',
  (birthDate) => {
    expect(isCalendarDate(birthDate)).toBe(false);
  },
);

test.each([
  ['en-US', ['month', 'day', 'year']],
  ['de-DE', ['day', 'month', 'year']],
  ['ja-JP', ['year', 'month', 'day']],
])('%s writes dates as %j', (locale, expectedOrder) => {
  expect(getDatePartOrder(locale)).toEqual(expectedOrder);
});

test.each([
  ['month', '1', false],
  ['month', '2', true],
  ['day', '3', false],
  ['day', '4', true],
  ['day', '01', true],
  ['year', '199', false],
])('isDatePartComplete for the %s "%s" is %s', (part, digits, expected) => {
  expect(isDatePartComplete(part, digits)).toBe(expected);
});
