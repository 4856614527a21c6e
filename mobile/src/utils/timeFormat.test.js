import { getCalendars } from 'expo-localization';
import { createInstance } from 'i18next';

import { createTimeFormat } from './timeFormat';
import { time } from '../i18n/locales/en.json';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(),
  getLocales: () => [{ languageCode: 'en' }],
}));

const NOW = '2027-01-15T13:10:00Z';

const createFormat = (language = 'en') => {
  const i18n = createInstance();
  i18n.init({ lng: language, fallbackLng: 'en', resources: { en: { translation: { time } } } });
  return createTimeFormat(i18n);
};

beforeEach(() => getCalendars.mockReturnValue([{ uses24hourClock: false }]));

test.each([
  [480, '+8 h'],
  [270, '+4 h 30 min'],
  [-30, '−30 min'],
  [-285, '−4 h 45 min'],
  [0, 'Same time'],
])('a difference of %i minutes is "%s"', (minutes, expected) => {
  expect(createFormat().formatTimeDifference(minutes)).toBe(expected);
});

test('the sign is isolated with its digits in a right-to-left language', () => {
  expect(createFormat('he').formatTimeDifference(420)).toBe('\u2066+7\u2069 h');
});

test.each([
  ['en', /^10:10\sPM$/],
  ['de', /^22:10$/],
  ['fa', /^۲۲:۱۰$/],
])('the clock follows the language %s', (language, expected) => {
  expect(createFormat(language).formatClock(NOW, 'Asia/Tokyo')).toMatch(expected);
});

test('a device that is set to 24 hours overrides the language', () => {
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);

  expect(createFormat().formatClock(NOW, 'Asia/Tokyo')).toBe('22:10');
});

test('a clock past a daylight-saving change uses the offset of that date', () => {
  expect(createFormat('de').formatClock('2027-03-28T12:00:00Z', 'Europe/Madrid')).toBe('14:00');
});

test('the weekday differs across the date line', () => {
  const { formatWeekday } = createFormat();

  expect(formatWeekday(NOW, 'Pacific/Honolulu')).toBe('Fri');
  expect(formatWeekday(NOW, 'Pacific/Auckland')).toBe('Sat');
});

test('a calendar date is not shifted by a time zone', () => {
  expect(createFormat('ja').formatDate('2000-01-01')).toBe('2000年1月1日');
});

test.each([
  ['th', '2027'],
  ['fa', '۲۰۲۷'],
])('a date in %s has the Gregorian year', (language, expectedYear) => {
  expect(createFormat(language).formatDate(NOW)).toContain(expectedYear);
});

test.each([
  [3_600_000, '60:00'],
  [3_599_001, '60:00'],
  [61_000, '01:01'],
  [-5, '00:00'],
])('a countdown of %i ms is %s', (remainingMs, expected) => {
  expect(createFormat().formatCountdown(remainingMs)).toBe(expected);
});

test('the time until an instant is rounded up to a minute', () => {
  expect(createFormat().formatTimeUntil('2027-01-15T22:59:30Z', NOW)).toBe('9 h 50 min');
});

test.each([
  ['2027-01-15T13:10:20Z', 'Now'],
  ['2027-01-15T13:06:00Z', '4 min'],
  ['2027-01-15T09:40:00Z', '3 h'],
  ['2027-01-14T22:30:00Z', 'Yesterday'],
  ['2027-01-12T10:00:00Z', 'Tue'],
  ['2027-01-03T10:00:00Z', 'Jan 3'],
])('the relative time of %s is "%s"', (instant, expected) => {
  expect(createFormat().formatRelativeTime(instant, NOW, 'Europe/Madrid')).toBe(expected);
});

test.each([
  ['2027-01-14T23:30:00Z', 'Today'],
  ['2027-01-15T23:30:00Z', 'Tomorrow'],
  ['2027-01-09T12:00:00Z', 'Sat, Jan 9'],
  ['2026-01-09T12:00:00Z', 'January 9, 2026'],
])('the day of %s in Madrid is "%s"', (instant, expected) => {
  expect(createFormat().formatDay(instant, NOW, 'Europe/Madrid')).toBe(expected);
});
