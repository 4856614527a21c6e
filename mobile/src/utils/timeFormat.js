import { getCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import getIntlFormatter from '../i18n/getIntlFormatter';
import { isRightToLeftLanguage } from '../i18n/languages';
import { isolateLeftToRight } from './text';
import { getDayOffset, getUtcOffsetMinutes, MINUTE_MS } from './timeZones';

const MINUS_SIGN = '\u2212';
// Thai and Persian default to other calendars than the birth date form and Android's date picker.
export const CALENDAR = 'gregory';
const RELATIVE_DAY_KEYS = { '-1': 'time.yesterday', 0: 'time.today', 1: 'time.tomorrow' };

/**
 * Returns formatters for the current language of `i18n`. An instant is a Date, an ISO string or
 * epoch milliseconds.
 */
export const createTimeFormat = (i18n) => {
  const { language } = i18n;
  const t = i18n.getFixedT(language);

  const formatNumber = (value, minimumIntegerDigits = 1) =>
    getIntlFormatter('NumberFormat', language, { minimumIntegerDigits }).format(value);

  // The offset comes from moment-timezone, so that a clock agrees with the time difference beside
  // it even when the device's zone database is outdated.
  const formatInstant = (instant, timeZone, options) =>
    getIntlFormatter('DateTimeFormat', language, {
      ...options,
      calendar: CALENDAR,
      timeZone: 'UTC',
    }).format(new Date(instant).getTime() + getUtcOffsetMinutes(timeZone, instant) * MINUTE_MS);

  // A device that is set to 24 hours overrides the language's default.
  const formatTime = (instant, timeZone, options) =>
    formatInstant(instant, timeZone, {
      hour: 'numeric',
      ...options,
      ...(getCalendars()[0].uses24hourClock && { hourCycle: 'h23' }),
    });

  /** "22:10" or "10:10 PM" */
  const formatClock = (instant, timeZone) => formatTime(instant, timeZone, { minute: '2-digit' });

  /** "18" or "6 PM" */
  const formatHour = (hour) => formatTime(hour * 60 * MINUTE_MS, 'UTC');

  const formatMinuteOfDay = (minuteOfDay) => formatClock(minuteOfDay * MINUTE_MS, 'UTC');

  /** "08:00–15:00" */
  const formatMinuteRange = ({ startMinute, endMinute }) =>
    t('time.range', { start: formatMinuteOfDay(startMinute), end: formatMinuteOfDay(endMinute) });

  /** "Sat" */
  const formatWeekday = (instant, timeZone) =>
    formatInstant(instant, timeZone, { weekday: 'short' });

  /** "Sat, Jan 9" */
  const formatShortDate = (instant, timeZone) =>
    formatInstant(instant, timeZone, { weekday: 'short', month: 'short', day: 'numeric' });

  /** "January 9, 2027". For a calendar date such as "2000-01-01", omit `timeZone`. */
  const formatDate = (instant, timeZone = 'UTC') =>
    formatInstant(instant, timeZone, { year: 'numeric', month: 'long', day: 'numeric' });

  /** "Today", "Yesterday", "Tomorrow", "Sat, Jan 9", or the full date beyond half a year. */
  const formatDay = (instant, now, timeZone) => {
    const dayOffset = getDayOffset(instant, now, timeZone);
    if (dayOffset in RELATIVE_DAY_KEYS) return t(RELATIVE_DAY_KEYS[dayOffset]);
    if (Math.abs(dayOffset) > 180) return formatDate(instant, timeZone);
    return formatShortDate(instant, timeZone);
  };

  const formatUnits = (totalMinutes, formatLeadingNumber) => {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return t('time.minutes', { minutes: formatLeadingNumber(minutes) });
    if (minutes === 0) return t('time.hours', { hours: formatLeadingNumber(hours) });
    return t('time.hoursMinutes', {
      hours: formatLeadingNumber(hours),
      minutes: formatNumber(minutes),
    });
  };

  /** "9 h 50 min" */
  const formatDuration = (minutes) => formatUnits(minutes, formatNumber);

  /** The duration from `now` to `instant`, rounded up so that it is never "0 min". */
  const formatTimeUntil = (instant, now) =>
    formatDuration(Math.max(1, Math.ceil((new Date(instant) - new Date(now)) / MINUTE_MS)));

  /** "+4 h 30 min", "−30 min" or "Same time" */
  const formatTimeDifference = (differenceMinutes) => {
    if (differenceMinutes === 0) return t('time.sameTime');
    const sign = differenceMinutes > 0 ? '+' : MINUS_SIGN;
    return formatUnits(Math.abs(differenceMinutes), (value) => {
      const signedNumber = sign + formatNumber(value);
      // Without the isolate, right-to-left text moves the sign to the other side of the digits.
      return isRightToLeftLanguage(language) ? isolateLeftToRight(signedNumber) : signedNumber;
    });
  };

  /** "60:00" for one hour. It rounds up, so "00:00" means that the time has run out. */
  const formatCountdown = (remainingMs) => {
    const seconds = Math.max(0, Math.ceil(remainingMs / 1000));
    return `${formatNumber(Math.floor(seconds / 60), 2)}:${formatNumber(seconds % 60, 2)}`;
  };

  /** A past instant in a list row: "Now", "4 min", "3 h", "Yesterday", "Tue" or "Jan 3". */
  const formatRelativeTime = (instant, now, timeZone) => {
    const elapsedMinutes = Math.floor((new Date(now) - new Date(instant)) / MINUTE_MS);
    if (elapsedMinutes < 1) return t('time.now');
    if (elapsedMinutes < 60) return formatDuration(elapsedMinutes);
    const dayOffset = getDayOffset(instant, now, timeZone);
    if (dayOffset === 0) return formatDuration(elapsedMinutes - (elapsedMinutes % 60));
    if (dayOffset === -1) return t('time.yesterday');
    if (dayOffset > -7) return formatWeekday(instant, timeZone);
    return formatInstant(instant, timeZone, { month: 'short', day: 'numeric' });
  };

  return {
    formatClock,
    formatCountdown,
    formatDate,
    formatDay,
    formatDuration,
    formatHour,
    formatMinuteOfDay,
    formatMinuteRange,
    formatRelativeTime,
    formatShortDate,
    formatTimeDifference,
    formatTimeUntil,
    formatWeekday,
  };
};

/** Returns the formatters of `createTimeFormat`, and re-renders when the app language changes. */
export const useTimeFormat = () => createTimeFormat(useTranslation().i18n);
