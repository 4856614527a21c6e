import { getCalendars } from 'expo-localization';
// This build is 49 KB against 741 KB. A test fails one year before its data ends.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

export const MINUTE_MS = 60 * 1000;
export const MINUTES_PER_DAY = 24 * 60;

const SUNRISE_MINUTE = 6 * 60;
const SUNSET_MINUTE = 19 * 60;

export const isKnownTimeZone = (timeZone) => Boolean(timeZone && moment.tz.zone(timeZone));

/** Returns the device's IANA zone, which can be a legacy alias such as Asia/Calcutta. */
export const getDeviceTimeZone = () => {
  const [{ timeZone }] = getCalendars();
  // Android reports a manually set offset as "GMT+05:30", which is not an IANA name.
  return isKnownTimeZone(timeZone) ? timeZone : moment.tz.guess(true);
};

/** Returns the IANA zones of an ISO 3166-1 country. */
export const listCountryTimeZones = (country) => moment.tz.zonesForCountry(country) ?? [];

/** Returns every zone that belongs to a country, which excludes legacy aliases. */
export const listTimeZones = () =>
  [...new Set(moment.tz.countries().flatMap(listCountryTimeZones))].sort();

/** Returns a moment in `timeZone`. An instant is a Date, an ISO string or epoch milliseconds. */
export const createZonedMoment = (instant, timeZone) => moment.tz(new Date(instant), timeZone);

export const getUtcOffsetMinutes = (timeZone, instant) =>
  createZonedMoment(instant, timeZone).utcOffset();

/** Returns a positive number when `otherTimeZone` is ahead of `viewerTimeZone` at `instant`. */
export const getTimeDifferenceMinutes = (viewerTimeZone, otherTimeZone, instant) =>
  getUtcOffsetMinutes(otherTimeZone, instant) - getUtcOffsetMinutes(viewerTimeZone, instant);

export const getMinuteOfDay = (instant, timeZone) => {
  const localTime = createZonedMoment(instant, timeZone);
  return localTime.hours() * 60 + localTime.minutes();
};

export const isDaytime = (instant, timeZone) => {
  const minuteOfDay = getMinuteOfDay(instant, timeZone);
  return minuteOfDay >= SUNRISE_MINUTE && minuteOfDay < SUNSET_MINUTE;
};

/** Returns 0 when `instant` is today in `timeZone`, -1 for yesterday and 1 for tomorrow. */
export const getDayOffset = (instant, now, timeZone) => {
  const getLocalDate = (value) => createZonedMoment(value, timeZone).utc(true).startOf('day');
  return getLocalDate(instant).diff(getLocalDate(now), 'days');
};
