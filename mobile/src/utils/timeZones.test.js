import { getCalendars } from 'expo-localization';

import {
  getDayOffset,
  getDeviceTimeZone,
  getTimeDifferenceMinutes,
  getUtcOffsetMinutes,
  isDaytime,
  isKnownTimeZone,
} from './timeZones';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(),
  getLocales: () => [{ languageCode: 'en' }],
}));

const JANUARY = '2027-01-15T12:00:00Z';
const JULY = '2027-07-15T12:00:00Z';

test('the bundled zone data covers daylight saving for all of next year', () => {
  const nextYear = new Date().getUTCFullYear() + 1;

  // Past the end of the data, a zone keeps its last offset. Upgrade moment-timezone to fix this.
  expect(getUtcOffsetMinutes('Europe/Madrid', `${nextYear}-07-15T12:00:00Z`)).toBe(120);
  expect(getUtcOffsetMinutes('Europe/Madrid', `${nextYear}-12-15T12:00:00Z`)).toBe(60);
});

test.each([
  ['Africa/Lagos', 'Asia/Tokyo', JANUARY, 480],
  ['Europe/Madrid', 'Asia/Tokyo', JULY, 420],
  ['Europe/Berlin', 'Asia/Kolkata', JANUARY, 270],
  ['Australia/Adelaide', 'Australia/Brisbane', JANUARY, -30],
  ['Pacific/Honolulu', 'Pacific/Kiritimati', JANUARY, 1440],
  ['Europe/Kiev', 'Asia/Calcutta', JANUARY, 210],
])('%s views %s at %s with a difference of %i minutes', (viewer, other, instant, expected) => {
  expect(getTimeDifferenceMinutes(viewer, other, instant)).toBe(expected);
});

test.each(['Asia/Calcutta', 'Europe/Kiev'])('the legacy device zone %s is accepted', (timeZone) => {
  getCalendars.mockReturnValue([{ timeZone }]);

  expect(getDeviceTimeZone()).toBe(timeZone);
});

test.each([null, 'GMT+05:30'])('the device zone %s is replaced by an IANA zone', (timeZone) => {
  getCalendars.mockReturnValue([{ timeZone }]);

  expect(isKnownTimeZone(getDeviceTimeZone())).toBe(true);
});

test('daytime follows the local clock', () => {
  expect(isDaytime(JANUARY, 'Europe/Madrid')).toBe(true);
  expect(isDaytime(JANUARY, 'Asia/Tokyo')).toBe(false);
});

test('a 23-hour day without midnight counts as one day', () => {
  expect(getDayOffset('2026-09-06T15:00:00Z', '2026-09-07T04:00:00Z', 'America/Santiago')).toBe(-1);
});
